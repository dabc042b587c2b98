import type { ContentType, Visibility } from '@hk-life-q/rules';
import { eq } from 'drizzle-orm';

import { CONTENT_TABLES } from '../db/content-tables';
import { answers, followUps } from '../db/schema';
import { CONSOLE_SIGHT } from '../db/visibility';
import { announceChange, lockQuestion } from '../questions/lock-question';
import { settleQuestion } from '../questions/settle-question';
import { found, Refusal } from '../refusal';
import type { Write } from '../writing/write';

export type Target = { targetType: ContentType; targetId: string };

async function questionIdOf(
  { db }: Write,
  { targetType, targetId }: Target,
): Promise<string | null | undefined> {
  if (targetType !== 'answer' && targetType !== 'follow_up') {
    return targetType === 'question' ? targetId : undefined;
  }
  const answerId =
    targetType === 'answer'
      ? targetId
      : db
          .select({ id: followUps.answerId })
          .from(followUps)
          .where(eq(followUps.id, targetId));
  const [answer] = await db
    .select({ questionId: answers.questionId })
    .from(answers)
    .where(eq(answers.id, answerId));
  return answer?.questionId;
}

export async function setVisibility(
  tx: Write,
  target: Target,
  visibility: Visibility,
): Promise<void> {
  const questionId = await questionIdOf(tx, target);
  const question = questionId
    ? await lockQuestion(tx, CONSOLE_SIGHT, questionId)
    : undefined;
  const isQuestion = target.targetType === 'question';
  if (isQuestion && question?.withdrawn && visibility === 'public') {
    throw new Refusal(409, 'withdrawn');
  }
  const table = CONTENT_TABLES[target.targetType];
  const [changed] = await tx.db
    .update(table)
    .set({ visibility })
    .where(eq(table.id, target.targetId))
    .returning({ authorId: table.authorId });
  const { authorId } = found(changed);
  if (question) {
    await settleQuestion(
      tx,
      isQuestion ? { ...question, visibility } : question,
    );
    announceChange(tx, question, authorId);
  }
}
