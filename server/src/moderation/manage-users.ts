import type { Checked, ManagedUser, Page } from '@hk-life-q/contract';
import { tidyEmail } from '@hk-life-q/rules';
import { and, desc, eq, or, sql } from 'drizzle-orm';

import { readPhoneNumber } from '../accounts/phone-number';
import { takeTurn } from '../db/database';
import { before, pagingOf, toPage } from '../db/paging';
import { personColumns } from '../db/projections';
import { users } from '../db/schema';
import { audience } from '../outside/live';
import { found, invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import type { Write } from '../writing/write';

const managedColumns = {
  ...personColumns,
  seq: users.seq,
  expertise: users.expertise,
  status: users.status,
  createdAt: users.createdAt,
};

export async function findUsers(
  { db }: Services,
  query: Checked<'GET /admin/users', 'query'>,
): Promise<Page<ManagedUser>> {
  const { q } = query;
  const { cursor, rowLimit } = pagingOf(query);
  const matches = q
    ? or(
        sql`strpos(lower(${users.displayName}), lower(${q})) > 0`,
        eq(users.email, tidyEmail(q)),
        eq(users.phone, readPhoneNumber(q) ?? q),
      )
    : undefined;
  const rows = await db
    .select(managedColumns)
    .from(users)
    .where(and(matches, before(users.seq, cursor)))
    .orderBy(desc(users.seq))
    .limit(rowLimit);
  return toPage(rows, query, row => row);
}

export async function changeUser(
  tx: Write,
  id: string,
  changes: Checked<'PATCH /admin/users/:id', 'body'>,
): Promise<ManagedUser> {
  // Two administrators demoting each other must not both succeed.
  await takeTurn(tx.db, 'administrators');
  const [stored] = await tx.db
    .select(managedColumns)
    .from(users)
    .where(eq(users.id, id));
  const user = found(stored);
  const { role = user.role, status = user.status } = changes;
  const expertise =
    role === 'writer' ? (changes.expertise ?? user.expertise) : [];
  if (role === 'writer' && expertise.length === 0) {
    throw invalidField('expertise', 'required');
  }
  await tx.db
    .update(users)
    .set({ role, status, expertise })
    .where(eq(users.id, id));
  if (
    user.role === 'admin' &&
    (await tx.db.$count(
      users,
      sql`${users.role} = 'admin' and ${users.status} = 'active'`,
    )) === 0
  ) {
    throw new Refusal(409, 'last_admin');
  }
  tx.afterCommit(({ live }) =>
    status === 'disabled'
      ? live.drop(audience.user(id))
      : live.send([audience.user(id)], 'account:changed', {}),
  );
  return { ...user, role, status, expertise };
}
