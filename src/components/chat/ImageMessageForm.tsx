import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImageAttachments } from '@/components/images/ImageAttachments';
import { FormError } from '@/components/states/FormError';
import { Button } from '@/components/ui/button';
import { useImageMessage, type Destination } from '@/hooks/chat/use-sending';

export function ImageMessageForm(destination: Destination) {
  const { t } = useTranslation();
  const { form, isSending, submit } = useImageMessage(destination);
  const images = useWatch({ control: form.control, name: 'images' });
  return (
    <View className="gap-3">
      <ImageAttachments form={form} parentType="message" limit={1} />
      <FormError control={form.control} />
      <Button
        label={t('common.send')}
        disabled={images.length === 0}
        pending={isSending}
        onPress={submit}
      />
    </View>
  );
}
