import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDates } from '@/lib/i18n/dates';
import type { StackParams } from '@/lib/navigation/routes';

type EditedNoteProps = {
  kind: StackParams['EarlierVersions']['kind'];
  record: {
    id: string;
    editedAt: string | null;
    can: { readVersions: boolean };
  };
};

export function EditedNote({ kind, record }: EditedNoteProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  if (!record.editedAt) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center">
      <Text variant="caption">
        {t(`${kind}.edited`, { when: dates.dateTime(record.editedAt) })}
      </Text>
      {record.can.readVersions && (
        <Button
          variant="ghost"
          size="sm"
          className="-my-2"
          label={t('questions.versions.title')}
          onPress={() =>
            navigation.navigate('EarlierVersions', { kind, id: record.id })
          }
        />
      )}
    </View>
  );
}
