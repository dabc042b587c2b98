import type { ReportDetail } from '@hk-life-q/contract';
import { useNavigation } from '@react-navigation/native';

/** Opens reported content where it stands now. A person, a message and what is gone have no such page. */
export function useOpenTarget({
  targetType,
  targetId,
  context,
  visibility,
}: ReportDetail): (() => void) | undefined {
  const { navigate } = useNavigation();
  if (visibility === null || targetType === 'message') {
    return undefined;
  }
  const [rootId = targetId, answerId, followUpId] = [
    ...context.map(({ id }) => id),
    targetId,
  ];
  return targetType === 'post' || targetType === 'comment'
    ? () => navigate('Post', { postId: rootId })
    : () => navigate('Question', { questionId: rootId, answerId, followUpId });
}
