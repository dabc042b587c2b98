import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useBlock } from '@/hooks/safety/use-safety';

type BlockFormProps = { userId: string; onDone: () => void };

export function BlockForm({ userId, onDone }: BlockFormProps) {
  const { t } = useTranslation();
  const block = useBlock();
  return (
    <>
      <Text color="muted-foreground">{t('safety.blockHint')}</Text>
      <View className="gap-2 pt-1">
        <Button
          variant="destructive"
          label={t('safety.block')}
          pending={block.isPending}
          onPress={() => block.mutate(userId, { onSuccess: onDone })}
        />
        <Button variant="outline" label={t('common.cancel')} onPress={onDone} />
      </View>
    </>
  );
}
