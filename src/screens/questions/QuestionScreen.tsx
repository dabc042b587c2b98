import type { Answer } from '@hk-life-q/contract';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpComposer } from '@/components/answers/FollowUpComposer';
import { ReaderActions } from '@/components/questions/QuestionActions';
import { QuestionPlaceholder } from '@/components/questions/QuestionPlaceholder';
import { QuestionThread } from '@/components/questions/QuestionThread';
import { isGone } from '@/components/states/query-state';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FixedScreen, Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/auth/use-me';
import { useRefetchOnReturn } from '@/hooks/queries/use-refetch-on-return';
import { useLiveQuestion } from '@/hooks/questions/use-question';
import { useHeader } from '@/hooks/ui/use-header';
import type { ScreenProps } from '@/lib/navigation/routes';
import { threadRows } from '@/lib/questions/thread';

type Exchange = { answerId: string; toName: string };

export function QuestionScreen({ route, navigation }: ScreenProps<'Question'>) {
  const { questionId, answerId, followUpId } = route.params;
  const { t } = useTranslation();
  const me = useMe();
  const query = useLiveQuestion(questionId);
  const question = isGone(query.error) ? undefined : query.data;
  const [exchange, setExchange] = useState<Exchange>();
  useRefetchOnReturn(query);
  useHeader({ right: question && <ReaderActions question={question} /> });

  const soughtId = followUpId ?? answerId;
  const isSoughtGone =
    soughtId !== undefined &&
    query.isFetchedAfterMount &&
    !threadRows(question?.answers ?? []).some(row => row.id === soughtId);

  function followUp({ id, writer }: Answer): void {
    const other = writer?.id === me?.id ? question?.asker : writer;
    setExchange({ answerId: id, toName: other?.displayName ?? '' });
  }

  const footer = exchange ? (
    <FollowUpComposer
      key={exchange.answerId}
      questionId={questionId}
      {...exchange}
      onClose={() => setExchange(undefined)}
      onSent={id => {
        setExchange(undefined);
        navigation.setParams({ answerId: exchange.answerId, followUpId: id });
      }}
    />
  ) : (
    question?.can.answer && (
      <Button
        icon={PenLine}
        label={t('answers.write')}
        onPress={() => navigation.navigate('Answer', { questionId })}
      />
    )
  );

  return (
    <FixedScreen footer={footer}>
      {question ? (
        <QuestionThread
          key={questionId}
          query={query}
          question={question}
          soughtId={soughtId}
          banner={isSoughtGone && <Banner message={t('answers.soughtGone')} />}
          onFollowUp={followUp}
        />
      ) : (
        <Screen>
          <QuestionPlaceholder questionId={questionId} query={query} />
        </Screen>
      )}
    </FixedScreen>
  );
}
