import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useMember } from '@/hooks/auth/use-me';
import { listUnsent } from '@/hooks/ui/use-unsent-text';

import { UNSENT_ANSWER_PREFIX } from './use-answer-form';

/** The ids of questions to which this device holds an unsent answer. */
export function useBegunAnswers(): ReadonlySet<string> {
  const { id } = useMember();
  const [begun, setBegun] = useState<ReadonlySet<string>>(new Set());
  useFocusEffect(
    useCallback(() => {
      listUnsent(id, UNSENT_ANSWER_PREFIX).then(
        questionIds => setBegun(new Set(questionIds)),
        // Only a mark on a card is lost.
        () => {},
      );
    }, [id]),
  );
  return begun;
}
