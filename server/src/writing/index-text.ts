import type { Category } from '@hk-life-q/rules';
import { foldText } from '@hk-life-q/rules/matching';

import { searchEntries } from '../db/schema';
import type { Write } from './write';

export type Searchable = {
  type: 'question' | 'answer' | 'post' | 'article' | 'user';
  id: string;
  /** For an answer, the question that it makes findable. */
  questionId?: string;
  category?: Category;
  title?: string;
  body: string;
};

/** Adds or replaces a text in the search index. Who may see it is decided when searching. */
export async function indexText(
  tx: Write,
  { type, id, title = '', body }: Searchable,
): Promise<void> {
  const folded = foldText(`${title}\n${body}`);
  await tx.db
    .insert(searchEntries)
    .values({ targetType: type, targetId: id, folded })
    .onConflictDoUpdate({
      target: [searchEntries.targetId, searchEntries.targetType],
      set: { folded },
    });
}
