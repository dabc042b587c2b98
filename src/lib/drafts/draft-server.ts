import { type Category, MAX_PAGE_SIZE } from '@hk-life-q/rules';

import type { api } from '@/lib/api';

import { stampOf } from './draft';
import type { DraftServer } from './draft-sync';

export function draftServerOf(
  call: typeof api,
  accountId: string,
): DraftServer {
  return {
    list: async () => {
      const query = { limit: MAX_PAGE_SIZE };
      return (await call('GET /drafts', { query, accountId })).items;
    },
    save: draft =>
      call('PUT /drafts/:id', {
        params: { id: draft.id },
        body: {
          ...draft.content,
          version: draft.version,
          stamp: stampOf(draft),
        },
        accountId,
      }),
    remove: draft =>
      call('DELETE /drafts/:id', {
        params: { id: draft.id },
        query: { version: draft.version, ...stampOf(draft) },
        accountId,
      }),
    submit: draft =>
      call('POST /questions', {
        body: {
          ...draft.content,
          // The form has asked for one, and the server checks again.
          category: draft.content.category as Category,
          id: draft.id,
          draftVersion: draft.version,
          draftStamp: stampOf(draft),
        },
        accountId,
      }),
  };
}
