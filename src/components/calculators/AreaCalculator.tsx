import {
  formatAmount,
  readAmount,
  SQUARE_METRES_PER_SQUARE_FOOT,
  toSquareMetres,
} from '@hk-life-q/rules';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { AmountField } from './AmountField';
import { ResultFigure } from './ResultFigure';

export function AreaCalculator() {
  const { t } = useTranslation();
  const { control } = useForm({
    mode: 'onTouched',
    defaultValues: { squareFeet: '' },
  });
  const { amount } = readAmount(useWatch({ control, name: 'squareFeet' }));
  const area = amount && formatAmount(toSquareMetres(amount));
  return (
    <View className="gap-4">
      <AmountField
        control={control}
        name="squareFeet"
        label={t('calculators.area.squareFeet')}
      />
      <Card tone="accent" className="p-4">
        <ResultFigure
          label={t('calculators.area.squareMetres')}
          figure={area && t('calculators.area.result', { area })}
        />
        <Text variant="muted">
          {t('calculators.area.rate', { rate: SQUARE_METRES_PER_SQUARE_FOOT })}
        </Text>
      </Card>
    </View>
  );
}
