import { excerptOf } from '@hk-life-q/rules';
import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { copyWords } from '@/lib/unsent/copy-words';
import type { UnsentEntry } from '@/lib/unsent/unsent-entries';

const NAME_CHARACTERS = 30;

export type UnsentCardProps = {
  entry: UnsentEntry;
  onDelete: () => void;
  onContinue?: () => void;
  /** Says what it was written under. */
  children?: ReactNode;
};

export function UnsentCard({
  entry: { kind, words },
  onDelete,
  onContinue,
  children,
}: UnsentCardProps) {
  const { t } = useTranslation();
  const label = t(`unsent.kinds.${kind}`);
  const name = excerptOf(words, NAME_CHARACTERS) || label;
  return (
    <Card role="group" aria-label={name}>
      <View className="-my-2.5 -mr-2.5 flex-row items-center justify-between">
        <Badge label={label} />
        <IconButton
          icon={Trash}
          label={t('unsent.delete', { name })}
          onPress={onDelete}
        />
      </View>
      {children}
      {words !== '' && (
        <Text selectable numberOfLines={6}>
          {words}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {onContinue && (
          <Button
            variant="secondary"
            size="sm"
            icon={PenLine}
            label={t('unsent.continue')}
            onPress={onContinue}
          />
        )}
        {words !== '' && (
          <Button
            variant="outline"
            size="sm"
            icon={Copy}
            label={t('unsent.copy')}
            onPress={() => copyWords(words)}
          />
        )}
      </View>
    </Card>
  );
}
