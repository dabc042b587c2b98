import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MembersOnly } from '@/components/auth/MembersOnly';
import { DraftList } from '@/components/drafts/DraftList';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/ui/cn';

import { SubmittedQuestions } from './SubmittedQuestions';

const LISTS = ['drafts', 'submitted'] as const;
type List = (typeof LISTS)[number];

type MyQuestionsProps = { list: List; onChange: (list: List) => void };

export function MyQuestions({ list, onChange }: MyQuestionsProps) {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('questions.mine.signIn')}>
      <View
        role="tablist"
        className="mx-4 -mt-1 flex-row border-b border-border"
      >
        {LISTS.map(value => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === list}
            className={cn(
              '-mb-px flex-1 items-center justify-center border-b-2',
              value === list ? 'border-primary' : 'border-transparent',
            )}
            onPress={() => onChange(value)}
          >
            <Text
              variant="label"
              color={value === list ? 'primary' : 'muted-foreground'}
            >
              {t(`questions.mine.${value}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {list === 'drafts' ? <DraftList /> : <SubmittedQuestions />}
    </MembersOnly>
  );
}
