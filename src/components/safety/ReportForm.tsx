import {
  REPORT_REASONS,
  TEXT_LIMITS,
  type ReportReason,
  type ReportTargetType,
} from '@hk-life-q/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from '@/components/states/FormError';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { CheckRow, RowGroup } from '@/components/ui/rows';
import { TextField } from '@/components/ui/text-field';
import { useComposer } from '@/hooks/ui/use-composer';
import { api } from '@/lib/api';
import { showToast } from '@/lib/ui/toast';

type Complaint = { reason: ReportReason | null; note: string };

type ReportFormProps = {
  targetType: ReportTargetType;
  targetId: string;
  onDone: () => void;
};

export function ReportForm({ targetType, targetId, onDone }: ReportFormProps) {
  const { t } = useTranslation();
  const { form, isSending, submit } = useComposer(
    `report/${targetId}`,
    { reason: null, note: '' },
    (id, { reason, note }: Complaint) =>
      api('POST /reports', {
        body: { id, targetType, targetId, reason: reason ?? 'other', note },
      }),
    () => {
      showToast(t('safety.reported'));
      onDone();
    },
  );
  const { control } = form;
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('safety.chooseReason') },
  });

  return (
    <View className="gap-3">
      <RowGroup
        role="radiogroup"
        title={t('safety.why')}
        note={t('safety.anonymous')}
      >
        {REPORT_REASONS.map(reason => (
          <CheckRow
            key={reason}
            label={t(`safety.reasons.${reason}`)}
            checked={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      <TextField
        control={control}
        name="note"
        label={t('safety.note')}
        limit={TEXT_LIMITS.reportNote}
        multiline
        minLines={2}
        maxLines={5}
      />
      <FormError control={control} />
      <Button label={t('safety.send')} pending={isSending} onPress={submit} />
    </View>
  );
}
