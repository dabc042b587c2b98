import { TEXT_LIMITS } from '@hk-life-q/rules';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';

type ReasonFieldProps = { control: Control<{ reason: string }> };

export function ReasonField({ control }: ReasonFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="reason"
      label={t('admin.reason')}
      hint={t('admin.reasonHint')}
      limit={TEXT_LIMITS.adminReason}
      counter="near-limit"
    />
  );
}
