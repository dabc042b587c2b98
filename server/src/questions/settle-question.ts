import { deriveStanding, type Standing } from '@hk-life-q/rules';
import { eq, sql } from 'drizzle-orm';

import { together } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import {
  answers,
  NEXT_IN_ORDER,
  NOW,
  questions,
  writerTotals,
  type AnswerCredit,
} from '../db/schema';
import type { LockedQuestion } from './lock-question';
import type { Write } from '../writing/write';

const selectAnswers = prepared((db, slots: Slots<{ questionId: string }>) =>
  db
    .select({
      id: answers.id,
      writerId: answers.authorId,
      isPublic: sql<boolean>`${answers.visibility} = 'public' and not ${answers.shadowed}`,
      credit: answers.credit,
      createdAt: answers.createdAt,
    })
    .from(answers)
    .where(eq(answers.questionId, slots.questionId))
    .orderBy(answers.seq),
);

type Settled = Standing & {
  id: string;
  answerCount: number;
  answeredAt: string | null;
};

const updateStanding = prepared((db, { id, ...standing }: Slots<Settled>) => {
  const whileResolved = (
    kept: unknown,
    fresh: unknown,
  ): ReturnType<typeof sql> =>
    sql`case when ${standing.status} = 'resolved' then coalesce(${kept}, ${fresh}) end`;
  return db
    .update(questions)
    .set({
      ...standing,
      resolvedAt: whileResolved(questions.resolvedAt, NOW),
      resolvedSeq: whileResolved(questions.resolvedSeq, NEXT_IN_ORDER),
    })
    .where(eq(questions.id, id));
});

const WORTH: Record<AnswerCredit, { answers: number; best: number }> = {
  none: { answers: 0, best: 0 },
  answer: { answers: 1, best: 0 },
  best: { answers: 1, best: 1 },
};

type CreditChange = {
  id: string;
  credit: AnswerCredit;
} & typeof writerTotals.$inferInsert;

const changeCredit = prepared(
  (db, { id, credit, ...change }: Slots<CreditChange>) =>
    db
      .with(
        db
          .$with('credited')
          .as(db.update(answers).set({ credit }).where(eq(answers.id, id))),
      )
      .insert(writerTotals)
      .values(change)
      .onConflictDoUpdate({
        target: [writerTotals.writerId, writerTotals.slot],
        set: {
          answerCount: sql`${writerTotals.answerCount} + excluded.answer_count`,
          bestAnswerCount: sql`${writerTotals.bestAnswerCount} + excluded.best_answer_count`,
        },
      }),
);

/**
 * The only writer of a question's status and of writers' totals. Call it, with the question
 * locked, after any change to its answers, its pick or its visibility, and pass the new values.
 */
export async function settleQuestion(
  tx: Write,
  question: Pick<LockedQuestion, 'id' | 'bestAnswerId' | 'visibility'>,
): Promise<void> {
  const { id } = question;
  const all = await selectAnswers(tx.db, { questionId: id });
  const standing = all.filter(answer => answer.isPublic);
  const { status, bestAnswerId } = deriveStanding(
    standing.map(answer => answer.id),
    question.bestAnswerId,
  );
  const writes: Promise<unknown>[] = [
    updateStanding(tx.db, {
      id,
      status,
      bestAnswerId,
      answerCount: standing.length,
      answeredAt: standing[0]?.createdAt ?? null,
    }),
  ];

  const slot = parseInt(id.slice(-1), 16);
  // In one order everywhere, so that two questions never wait for each other's writers.
  for (const answer of all.toSorted((a, b) =>
    a.writerId.localeCompare(b.writerId),
  )) {
    const earned = answer.id === bestAnswerId ? 'best' : 'answer';
    const credit =
      answer.isPublic && question.visibility === 'public' ? earned : 'none';
    if (credit !== answer.credit) {
      writes.push(
        changeCredit(tx.db, {
          id: answer.id,
          credit,
          writerId: answer.writerId,
          slot,
          answerCount: WORTH[credit].answers - WORTH[answer.credit].answers,
          bestAnswerCount: WORTH[credit].best - WORTH[answer.credit].best,
        }),
      );
    }
  }
  await together(...writes);
}
