import { setImmediate, setTimeout } from 'node:timers/promises';

import { forgetExpiredTokens } from './accounts/sessions';
import { forgetOldCodes } from './accounts/sign-in-codes';
import { tellFollowers } from './inbox/tell-followers';
import { sweepUploads } from './media/sweep-uploads';
import { mergeNewEntries } from './search/merge-index';
import { rewriteStaleEntries } from './search/rewrite-entries';
import { countNewTerms } from './search/term-counts';
import type { Services } from './services';

const MINUTE_MS = 60_000;

/** A chore that resolves to true has more to do, and runs again at once. */
type Chore = {
  everyMs: number;
  run(services: Services): Promise<boolean | void>;
};

const CHORES: Record<string, Chore> = {
  tellFollowers: { everyMs: 400, run: tellFollowers },
  countNewTerms: { everyMs: 500, run: countNewTerms },
  mergeNewEntries: { everyMs: 200, run: mergeNewEntries },
  rewriteStaleEntries: { everyMs: 1000, run: rewriteStaleEntries },
  sweepUploads: { everyMs: 10 * MINUTE_MS, run: sweepUploads },
  forgetOldCodes: { everyMs: 10 * MINUTE_MS, run: forgetOldCodes },
  forgetExpiredTokens: { everyMs: 60 * MINUTE_MS, run: forgetExpiredTokens },
  vacuum: {
    everyMs: 10 * MINUTE_MS,
    run: async ({ database }) => database.vacuum?.(),
  },
};

/** Gives a function that stops them, and waits for those under way. */
export function startChores(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = Object.entries(CHORES).map(
    async ([chore, { everyMs, run }]) => {
      let more: boolean | void = false;
      while (
        await (
          more
            ? setImmediate(true, { signal })
            : setTimeout(everyMs, true, { signal })
        ).catch(() => false)
      ) {
        more = await run(services).catch(err =>
          services.log.error({ err, chore }, 'a chore failed'),
        );
      }
    },
  );
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
