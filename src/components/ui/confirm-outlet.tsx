import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { answerConfirmation, useConfirmStore } from '@/lib/ui/confirm';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

/** Shows what `confirm` asks. */
export function ConfirmOutlet() {
  const { t } = useTranslation();
  const { confirmation, resolve } = useConfirmStore();
  if (!confirmation) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, destructive } =
    confirmation;
  return (
    <Sheet
      open={resolve !== undefined}
      title={title}
      onClose={() => answerConfirmation(false)}
    >
      {message && <Text color="muted-foreground">{message}</Text>}
      <View className="gap-2 pt-1">
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={() => answerConfirmation(false)}
        />
      </View>
    </Sheet>
  );
}
