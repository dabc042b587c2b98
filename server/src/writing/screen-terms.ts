import type { ReportTargetType } from '@hk-life-q/rules';
import {
  holdsWatchedTerm,
  prepareWatchedText,
} from '@hk-life-q/rules/matching';

import { prepared, type Slots } from '../db/prepared';
import { reports, watchedTerms } from '../db/schema';
import { Refusal } from '../refusal';
import type { Write } from './write';

type Written = {
  type: ReportTargetType;
  id: string;
  authorId: string;
  title?: string;
  body: string;
  altTexts?: string[];
};

const selectTerms = prepared((db, _: Slots<Record<string, never>>) =>
  db
    .select({ term: watchedTerms.term, action: watchedTerms.action })
    .from(watchedTerms),
);

/** Call it once the row and its media are written. A watched term refuses the text or files a report. */
export async function screenTerms(
  tx: Write,
  { type, id, authorId, title, body, altTexts = [] }: Written,
): Promise<void> {
  const terms = await selectTerms(tx.db, {});
  if (terms.length === 0) {
    return;
  }
  const text = prepareWatchedText([title, body, ...altTexts].join('\n'));
  const held = terms.filter(({ term }) => holdsWatchedTerm(text, term));
  const refused = held.find(({ action }) => action === 'refuse');
  if (refused) {
    throw new Refusal(400, 'refused_term', { term: refused.term });
  }
  if (held.length > 0) {
    const note = held.map(({ term }) => term).join(', ');
    await tx.db.insert(reports).values({
      targetType: type,
      targetId: id,
      targetAuthorId: authorId,
      reason: 'other',
      note,
      copy: { title, body },
    });
  }
}
