import type { QuestionSummary } from '@hk-life-q/contract';
import type { Category } from '@hk-life-q/rules';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { QuestionCard } from '@/components/questions/QuestionCard';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';

type RelatedQuestionsProps = {
  questions: QuestionSummary[];
  category: Category;
};

export function RelatedQuestions({
  questions,
  category,
}: RelatedQuestionsProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Section
      title={t(
        questions.length > 0 ? 'articles.related' : 'articles.stillUnsure',
      )}
    >
      {questions.map(question => (
        <QuestionCard key={question.id} question={question} />
      ))}
      <Button
        variant="secondary"
        icon={PenLine}
        label={t('articles.askYours')}
        onPress={() => navigate('Ask', { category })}
      />
    </Section>
  );
}
