import {
  HOTLINE_GROUPS,
  HOTLINE_IDS,
  HOTLINES,
  type HotlineId,
} from '@hk-life-q/rules';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHotline } from '@/hooks/emergency/use-hotline';

import { HotlineRow } from './HotlineRow';

const FIRST_CALL: HotlineId = 'emergency-999';

function FirstCall() {
  const { number, name, labelFor, reach } = useHotline(FIRST_CALL);
  return (
    <Touchable
      aria-label={labelFor(number, name)}
      className="flex-row items-center gap-4 rounded-card bg-destructive px-4 py-3"
      onPress={reach}
    >
      <View className="flex-1">
        <Text color="destructive-foreground" className="text-3xl font-bold">
          {number}
        </Text>
        <Text variant="label" color="destructive-foreground">
          {name}
        </Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-destructive-foreground">
        <Icon as={Phone} color="destructive" />
      </View>
    </Touchable>
  );
}

export function HotlineList() {
  const { t } = useTranslation();
  return (
    <>
      <FirstCall />
      {HOTLINE_GROUPS.map(group => (
        <RowGroup key={group} title={t(`emergency.groups.${group}`)}>
          {HOTLINE_IDS.filter(
            id => id !== FIRST_CALL && HOTLINES[id].group === group,
          ).map(id => (
            <HotlineRow key={id} id={id} />
          ))}
        </RowGroup>
      ))}
      <Text variant="caption">{t('emergency.footnote')}</Text>
    </>
  );
}
