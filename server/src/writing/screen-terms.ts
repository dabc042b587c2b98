import {
  holdsWatchedTerm,
  prepareWatchedText,
} from '@hk-life-q/rules/matching';

import { prepared, type Slots } from '../db/prepared';
import { watchedTerms } from '../db/schema';
import { Refusal } from '../refusal';
import { fileReport, type Reported } from './file-report';
import type { Write } from './write';

const selectTerms = prepared((db, _: Slots<Record<string, never>>) =>
  db
    .select({ term: watchedTerms.term, action: watchedTerms.action })
    .from(watchedTerms),
);

/** Call it once the row and its media are written. A watched term refuses the text or files a report. */
export async function screenTerms(
  tx: Write,
  written: Reported & { altTexts?: string[] },
): Promise<void> {
  const terms = await selectTerms(tx.db, {});
  if (terms.length === 0) {
    return;
  }
  const texts = [
    written.title ?? '',
    written.body,
    ...(written.altTexts ?? []),
  ].map(prepareWatchedText);
  const held = terms.filter(({ term }) =>
    texts.some(text => holdsWatchedTerm(text, term)),
  );
  const refused = held.find(({ action }) => action === 'refuse');
  if (refused) {
    throw new Refusal(400, 'refused_term', { term: refused.term });
  }
  if (held.length > 0) {
    await fileReport(tx, written, {
      reason: 'other',
      watchedTerms: held.map(({ term }) => term),
    });
  }
}
