import { useUnsentEntries } from '@/hooks/unsent/use-unsent-entries';

/** The ids of questions to which this device holds an unsent answer. */
export function useBegunAnswers(): ReadonlySet<string> {
  const { entries } = useUnsentEntries();
  return new Set(
    entries
      .filter(({ kind }) => kind === 'answer')
      .map(({ subjectId }) => subjectId),
  );
}
