import type { ContentType, Visibility } from '@hk-life-q/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useVisibilityChange } from '@/hooks/admin/use-console';

import { ReasonField } from './ReasonField';

type VisibilityFormProps = {
  targetType: ContentType;
  targetId: string;
  visibility: Visibility;
  onDone: () => void;
};

export function VisibilityForm({ onDone, ...change }: VisibilityFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const { mutate, isPending } = useVisibilityChange();
  const isHiding = change.visibility === 'hidden';
  return (
    <View className="gap-3">
      <ReasonField control={control} />
      <Button
        variant={isHiding ? 'destructive' : 'primary'}
        label={t(isHiding ? 'admin.acts.hide' : 'admin.acts.restore')}
        pending={isPending}
        onPress={handleSubmit(({ reason }) =>
          mutate({ ...change, reason }, { onSuccess: onDone }),
        )}
      />
    </View>
  );
}
