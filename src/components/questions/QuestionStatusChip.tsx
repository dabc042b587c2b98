import type { QuestionSummary } from '@hk-life-q/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { StatusChip } from '@/components/ui/status-chip';

type QuestionStatusChipProps = {
  question: Pick<QuestionSummary, 'status' | 'visibility' | 'withdrawn'>;
};

export function QuestionStatusChip({ question }: QuestionStatusChipProps) {
  const { t } = useTranslation();
  if (question.withdrawn) {
    return <Badge label={t('questions.withdrawn')} icon={Undo2} />;
  }
  return (
    <StatusChip
      status={question.visibility === 'hidden' ? 'hidden' : question.status}
    />
  );
}
