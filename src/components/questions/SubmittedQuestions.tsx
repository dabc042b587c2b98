import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/states/PagedList';
import { Text } from '@/components/ui/text';
import { useMyQuestions } from '@/hooks/questions/use-question-lists';

import { QuestionCard } from './QuestionCard';

export function SubmittedQuestions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questions = useMyQuestions();
  return (
    <PagedList
      query={questions}
      renderItem={question => (
        <QuestionCard question={question}>
          {question.status === 'replied' &&
            question.visibility === 'public' && (
              <Text variant="label" color="green">
                {t('questions.reminder.short')}
              </Text>
            )}
        </QuestionCard>
      )}
      empty={{
        icon: PenLine,
        tone: 'orange',
        title: t('questions.mine.emptyTitle'),
        hint: t('questions.mine.emptyHint'),
        action: {
          label: t('common.screens.ask'),
          onPress: () => navigation.navigate('Ask'),
        },
      }}
    />
  );
}
