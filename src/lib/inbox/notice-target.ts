import type { NoticeSignal } from '@hk-life-q/contract';
import { StackActions, type StackActionType } from '@react-navigation/native';

import type { StackParams } from '@/lib/navigation/routes';

function push<Name extends keyof StackParams>(
  name: Name,
  params: StackParams[Name],
): StackActionType {
  return StackActions.push(name, params);
}

/** The step that opens what a notice is about. */
export function stepToTarget(notice: NoticeSignal): StackActionType {
  const { targetType, targetId, questionId, answerId } = notice;
  if (targetType === 'article') {
    return push('Article', { articleId: targetId });
  }
  if (targetType === 'report') {
    return push('MyReports', undefined);
  }
  return questionId && answerId
    ? push('Question', {
        questionId,
        answerId,
        ...(targetType === 'follow_up' && { followUpId: targetId }),
      })
    : push('Inbox', undefined);
}
