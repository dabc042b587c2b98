import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenStates } from '@/components/states/ScreenStates';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRecentlyResolved } from '@/hooks/questions/use-question-lists';

import { QuestionCard } from './QuestionCard';

export function RecentlyResolved() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolved = useRecentlyResolved();
  return (
    <Section
      title={t('questions.recentlyResolved')}
      action={{
        label: t('common.seeAll'),
        'aria-label': t('questions.allResolved'),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Questions',
            params: { section: 'all', status: 'resolved' },
          }),
      }}
    >
      <ScreenStates query={resolved} compact>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="muted">{t('questions.noneResolved')}</Text>
          ) : (
            items.map(question => (
              <QuestionCard key={question.id} question={question} />
            ))
          )
        }
      </ScreenStates>
    </Section>
  );
}
