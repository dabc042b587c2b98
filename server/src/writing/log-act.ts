import { adminLog } from '../db/schema';
import type { Write } from './write';

/** Who acts, and why. */
export type Mandate = { adminId: string; reason?: string };

type Act = Pick<
  typeof adminLog.$inferInsert,
  'act' | 'targetType' | 'targetId' | 'subjectId' | 'detail'
>;

export async function logAct(
  tx: Write,
  { adminId, reason }: Mandate,
  act: Act,
): Promise<void> {
  await tx.db.insert(adminLog).values({ ...act, adminId, reason });
}
