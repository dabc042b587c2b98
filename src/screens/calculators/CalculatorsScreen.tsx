import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaCalculator } from '@/components/calculators/AreaCalculator';
import { RentCalculator } from '@/components/calculators/RentCalculator';
import { Disclaimer } from '@/components/ui/disclaimer';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';

export function CalculatorsScreen() {
  const { t } = useTranslation();
  const [shown, setShown] = useState('rent');
  return (
    <Screen>
      <SegmentedTabs
        value={shown}
        onChange={setShown}
        options={[
          { value: 'rent', label: t('calculators.rent.tab') },
          { value: 'area', label: t('calculators.area.tab') },
        ]}
      />
      {/* Both stay mounted, so that switching keeps what was typed. */}
      <View style={{ display: shown === 'rent' ? 'flex' : 'none' }}>
        <RentCalculator />
      </View>
      <View style={{ display: shown === 'area' ? 'flex' : 'none' }}>
        <AreaCalculator />
      </View>
      <Disclaimer />
    </Screen>
  );
}
