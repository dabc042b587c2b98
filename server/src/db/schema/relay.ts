import { bigint, customType, pgTable } from 'drizzle-orm/pg-core';

import { NEXT_IN_ORDER, nowColumn } from './columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Socket.IO's adapter parks events here, for half a minute, when they are too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigint({ mode: 'number' }).primaryKey().default(NEXT_IN_ORDER),
  payload: bytes(),
  createdAt: nowColumn(),
});
