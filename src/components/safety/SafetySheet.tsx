import { useTranslation } from 'react-i18next';

import { VisibilityForm } from '@/components/admin/VisibilityForm';
import { Sheet } from '@/components/ui/sheet';
import { useSafetyStore, type SafetyTarget } from '@/stores/safety-store';

import { BlockForm } from './BlockForm';
import { ReportForm } from './ReportForm';
import { SafetyChoices } from './SafetyChoices';

type SafetySheetProps = { target: SafetyTarget };

function close(): void {
  useSafetyStore.setState({ isOpen: false });
}

export function SafetySheet({ target }: SafetySheetProps) {
  const { t } = useTranslation();
  const { isOpen, step } = useSafetyStore();
  const { targetType, record, author } = target;
  const titles = {
    choose: t('safety.title'),
    report: t('safety.report'),
    block: t('safety.blockTitle', { name: author.displayName }),
    hide: t('admin.acts.hide'),
    restore: t('admin.acts.restore'),
  };
  return (
    <Sheet open={isOpen} onClose={close} title={titles[step]}>
      {step === 'choose' && (
        <SafetyChoices
          target={target}
          onChoose={chosen => useSafetyStore.setState({ step: chosen })}
        />
      )}
      {step === 'report' && (
        <ReportForm
          targetType={targetType}
          targetId={record.id}
          onDone={close}
        />
      )}
      {step === 'block' && <BlockForm userId={author.id} onDone={close} />}
      {(step === 'hide' || step === 'restore') && targetType !== 'user' && (
        <VisibilityForm
          targetType={targetType}
          targetId={record.id}
          act={step}
          onDone={close}
        />
      )}
    </Sheet>
  );
}
