import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/auth/MembersOnly';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';

import { SubmittedQuestions } from './SubmittedQuestions';

const LISTS = ['drafts', 'submitted'] as const;
type List = (typeof LISTS)[number];

type MyQuestionsProps = { list: List; onChange: (list: List) => void };

export function MyQuestions({ list, onChange }: MyQuestionsProps) {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('questions.mine.signIn')}>
      <SegmentedTabs
        className="mx-4"
        options={LISTS.map(value => ({
          value,
          label: t(`questions.mine.${value}`),
        }))}
        value={list}
        onChange={onChange}
      />
      {list === 'drafts' ? null : <SubmittedQuestions />}
    </MembersOnly>
  );
}
