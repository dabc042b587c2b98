import type { appMessages } from '@hk-life-q/locales';

import type { Attachment } from '@/lib/images/kept-images';
import { accountStorage, UNSENT_FOLDER } from '@/lib/session';

/** The fields, of any composer, that hold a person's words. */
type Written = Partial<Record<'title' | 'body' | 'text' | 'note', string>> & {
  images?: Attachment[];
};

type Stored = { values: Written };

/** What one composer left on this device. */
export type UnsentEntry = {
  /** Its name in the account's storage, as in `unsent/answer/<question id>`. */
  name: string;
  kind: keyof typeof appMessages.unsent.en.kinds;
  /** What it was written under, where there is such a thing. */
  subjectId: string;
  words: string;
};

function wordsOf({ title, body, text, note, images = [] }: Written): string {
  return [title, body, text, note, ...images.map(({ altText }) => altText)]
    .filter(Boolean)
    .join('\n\n');
}

export async function listUnsentEntries(
  accountId: string,
): Promise<UnsentEntry[]> {
  const storage = accountStorage(accountId);
  const names = await storage.names(UNSENT_FOLDER);
  return Promise.all(
    names.sort().map(async name => {
      const [kind, subjectId = ''] = name
        .slice(UNSENT_FOLDER.length)
        .split('/');
      // One entry that cannot be read must not hide the others.
      const stored = await storage.read<Stored>(name).catch(() => null);
      return {
        name,
        kind: kind as UnsentEntry['kind'],
        subjectId,
        words: wordsOf(stored?.values ?? {}),
      };
    }),
  );
}

/** Gives a function that puts it back. */
export async function deleteUnsentEntry(
  accountId: string,
  { name }: UnsentEntry,
): Promise<() => Promise<void>> {
  const storage = accountStorage(accountId);
  const stored = await storage.read<Stored>(name).catch(() => null);
  await storage.remove(name);
  return () => storage.write(name, stored);
}
