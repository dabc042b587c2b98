import { CATEGORIES, SUBMITTED_STATUSES } from '@hk-life-q/rules';
import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagedList } from '@/components/states/PagedList';
import { ChipRow } from '@/components/ui/chip';
import { STATUS_LOOK } from '@/components/ui/status-chip';
import {
  useQuestions,
  type BrowseFilter,
} from '@/hooks/questions/use-question-lists';

import { categoryOptions } from './category-options';
import { QuestionCard } from './QuestionCard';

type AllQuestionsProps = BrowseFilter & {
  onFilter: (change: BrowseFilter) => void;
};

export function AllQuestions({
  category,
  status,
  onFilter,
}: AllQuestionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questions = useQuestions({ category, status });
  return (
    <PagedList
      query={questions}
      header={
        <View>
          <ChipRow
            label={t('questions.filter.category')}
            options={categoryOptions(t, CATEGORIES)}
            value={category}
            onChange={value => onFilter({ category: value })}
          />
          <ChipRow
            label={t('questions.filter.status')}
            options={[
              { value: undefined, label: t('questions.filter.anyStatus') },
              ...SUBMITTED_STATUSES.map(value => ({
                value,
                label: t(`common.status.${value}`),
                tone: STATUS_LOOK[value].tone,
              })),
            ]}
            value={status}
            onChange={value => onFilter({ status: value })}
          />
        </View>
      }
      renderItem={question => <QuestionCard question={question} />}
      empty={{
        icon: MessagesSquare,
        title: t('questions.empty.title'),
        hint: t(
          category || status
            ? 'questions.empty.filtered'
            : 'questions.empty.first',
        ),
        action: {
          label: t('common.screens.ask'),
          onPress: () => navigation.navigate('Ask', category && { category }),
        },
      }}
    />
  );
}
