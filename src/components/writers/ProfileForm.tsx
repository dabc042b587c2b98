import { TEXT_LIMITS } from '@hk-life-q/rules';
import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from '@/components/states/FormError';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useMember } from '@/hooks/auth/use-me';
import { api, showErrorOnForm } from '@/lib/api';
import { renewCache } from '@/lib/queries';
import { rememberMe } from '@/lib/session';
import { confirm } from '@/lib/ui/confirm';
import { showToast } from '@/lib/ui/toast';

type ProfileValues = { displayName: string; bio: string };

export function ProfileForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, bio } = useMember();
  const form = useForm<ProfileValues>({ defaultValues: { displayName, bio } });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave = await confirm({
      title: t('writers.profile.leaveTitle'),
      confirmLabel: t('writers.profile.leave'),
      cancelLabel: t('writers.profile.stay'),
      destructive: true,
    });
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  async function save(body: ProfileValues): Promise<void> {
    await rememberMe(await api('PATCH /me', { body }));
    form.reset(body, { keepValues: true });
    // The name stands on everything that this member wrote.
    void renewCache();
    showToast(t('writers.profile.saved'));
  }

  return (
    <View className="gap-4">
      <TextField
        control={control}
        name="displayName"
        label={t('writers.profile.name')}
        hint={t('writers.profile.nameHint')}
        limit={TEXT_LIMITS.displayName}
        autoComplete="nickname"
      />
      <TextField
        control={control}
        name="bio"
        label={t('writers.profile.bio')}
        hint={t('writers.profile.bioHint')}
        limit={TEXT_LIMITS.bio}
        multiline
        minLines={3}
      />
      <FormError control={control} />
      <Button
        label={t('common.save')}
        disabled={!isDirty}
        pending={isSubmitting}
        onPress={form.handleSubmit(values =>
          save(values).catch(error => showErrorOnForm(error, form)),
        )}
      />
    </View>
  );
}
