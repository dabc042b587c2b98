import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn } from '@/lib/ui/cn';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

type SendRowProps<Values extends FieldValues> = TextFieldProps<Values> & {
  isSending: boolean;
  onSend: () => void;
};

/** A growing field with its button. Enter only breaks the line, so confirming a Chinese word never sends. */
export function SendRow<Values extends FieldValues>({
  isSending,
  onSend,
  className,
  ...field
}: SendRowProps<Values>) {
  const { t } = useTranslation();
  return (
    <View className={cn('flex-row items-start gap-2', className)}>
      <TextField
        hideLabel
        placeholder={field.label}
        multiline
        minLines={1}
        maxLines={5}
        counter="near-limit"
        className="flex-1"
        {...field}
      />
      <IconButton
        icon={SendHorizontal}
        variant="primary"
        label={t('common.send')}
        pending={isSending}
        className="mt-0.5"
        onPress={onSend}
      />
    </View>
  );
}
