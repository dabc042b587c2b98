import type { Question } from '@hk-life-q/contract';

export type Obstacle = 'gone' | 'resolved' | 'notAllowed' | 'answerLocked';

/** Names, for the writer, why the server says that this cannot be sent. */
export function findObstacle(
  question: Question | undefined,
  correctedId?: string,
): Obstacle | undefined {
  if (question?.visibility !== 'public') {
    return 'gone';
  }
  if (correctedId) {
    const answer = question.answers.find(({ id }) => id === correctedId);
    return answer?.can.edit ? undefined : 'answerLocked';
  }
  if (question.can.answer) {
    return undefined;
  }
  return question.status === 'resolved' ? 'resolved' : 'notAllowed';
}
