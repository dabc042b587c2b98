import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/states/PagedList';
import { FixedScreen } from '@/components/ui/screen';
import { AnswerSummaryCard } from '@/components/writers/AnswerSummaryCard';
import { useMe } from '@/hooks/auth/use-me';
import { useHeader } from '@/hooks/ui/use-header';
import { useWriterAnswers } from '@/hooks/writers/use-writer';
import type { ScreenProps } from '@/lib/navigation/routes';

export function WriterAnswersScreen({ route }: ScreenProps<'WriterAnswers'>) {
  const { writerId } = route.params;
  const { t } = useTranslation();
  const isMine = useMe()?.id === writerId;
  const answers = useWriterAnswers(writerId);
  useHeader({ title: t(isMine ? 'writers.myAnswers' : 'writers.allAnswers') });
  const empty = {
    icon: MessageCircle,
    title: t('writers.noAnswers'),
    hint: t(isMine ? 'writers.whoAnswers' : 'writers.followForAnswers'),
  };
  return (
    <FixedScreen>
      <PagedList
        query={answers}
        renderItem={answer => <AnswerSummaryCard answer={answer} />}
        empty={empty}
        // A member who never answered has no profile to list them from.
        gone={isMine ? empty : undefined}
      />
    </FixedScreen>
  );
}
