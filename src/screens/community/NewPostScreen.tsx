import { TEXT_LIMITS } from '@hk-life-q/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/auth/MembersOnly';
import { ImageAttachments } from '@/components/images/ImageAttachments';
import { FormError } from '@/components/states/FormError';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { usePostComposer } from '@/hooks/community/use-feed';

function PostComposer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, isSending, submit } = usePostComposer(() =>
    navigation.goBack(),
  );
  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={t('community.publish')}
        pending={isSending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <TextField
        control={form.control}
        name="body"
        label={t('community.postLabel')}
        hint={t('community.postHint')}
        limit={TEXT_LIMITS.postBody}
        multiline
        minLines={6}
        autoFocus
      />
      <ImageAttachments form={form} parentType="post" />
    </Screen>
  );
}

export function NewPostScreen() {
  return (
    <MembersOnly>
      <PostComposer />
    </MembersOnly>
  );
}
