import { isAdmin } from '@hk-life-q/rules';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VisibilityForm } from '@/components/admin/VisibilityForm';
import { LinkRow, Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useMe } from '@/hooks/auth/use-me';
import { useBlock } from '@/hooks/safety/use-safety';
import { confirm } from '@/lib/ui/confirm';
import type { SafetyTarget } from '@/stores/safety-store';

import { ReportForm } from './ReportForm';

type StepsProps = { target: SafetyTarget; onClose: () => void };

function Steps({ target, onClose }: StepsProps) {
  const { t } = useTranslation();
  const me = useMe();
  const block = useBlock();
  const [step, setStep] = useState<'report' | 'visibility'>();
  const { targetType, record, author } = target;
  const name = author.displayName;
  const isHidden = record.visibility === 'hidden';

  async function askToBlock(): Promise<void> {
    if (
      await confirm({
        title: t('safety.blockTitle', { name }),
        message: t('safety.blockHint'),
        confirmLabel: t('safety.block'),
        destructive: true,
      })
    ) {
      block.mutate(author.id, { onSuccess: onClose });
    }
  }

  if (step === 'report') {
    return (
      <ReportForm
        targetType={targetType}
        targetId={record.id}
        onDone={onClose}
      />
    );
  }
  if (step === 'visibility' && targetType !== 'user') {
    return (
      <VisibilityForm
        targetType={targetType}
        targetId={record.id}
        visibility={isHidden ? 'public' : 'hidden'}
        onDone={onClose}
      />
    );
  }
  return (
    <RowGroup>
      {record.can.report && (
        <LinkRow
          icon={Flag}
          tone="orange"
          label={t('safety.report')}
          onPress={() => setStep('report')}
        />
      )}
      {author.id !== me?.id && (
        <Row
          icon={Ban}
          destructive
          label={t('safety.blockNamed', { name })}
          disabled={block.isPending}
          onPress={askToBlock}
        />
      )}
      {isAdmin(me) && targetType !== 'user' && (
        <LinkRow
          icon={isHidden ? Eye : EyeOff}
          tone="indigo"
          label={t(isHidden ? 'admin.acts.restore' : 'admin.acts.hide')}
          onPress={() => setStep('visibility')}
        />
      )}
    </RowGroup>
  );
}

type SafetySheetProps = StepsProps & { open: boolean };

export function SafetySheet({ open, target, onClose }: SafetySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('safety.title')}>
      <Steps key={target.record.id} target={target} onClose={onClose} />
    </Sheet>
  );
}
