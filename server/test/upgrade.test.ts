import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, onTestFinished, test } from 'vitest';

import { startServerProcess } from '../../test-support/server-process';
import { MIGRATIONS } from '../src/db/migrations';
import { idsOf } from './support/samples';

const [askerId, writerId, questionId] = [
  randomUUID(),
  randomUUID(),
  randomUUID(),
];

// As the first two migrations held them.
const STORED = `
  insert into users (id, display_name, role, expertise) values
    ('${askerId}', 'Okapi 李', 'member', '{}'), ('${writerId}', 'Okapi 陳', 'writer', '{housing}');
  insert into questions (id, author_id, category, title, excerpt, body, fingerprint) values
    ('${questionId}', '${askerId}', 'housing', 'okapi 按金', '𨋢', '𨋢壞咗', '');
  insert into search_entries (target_id, target_type, result_id, result_group, terms_version, title_length, title_terms, body_terms) values
    ('${askerId}', 'user', '${askerId}', 'writers', '', 2, 'Wokapi:1', ''),
    ('${writerId}', 'user', '${writerId}', 'writers', '', 2, 'Wokapi:1', ''),
    ('${questionId}', 'question', '${questionId}', 'questions', '', 3, 'Qokapi:1', '');`;

test('a database of the first format opens, and its texts are still found', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'life-q-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const client = await PGlite.create(join(DATA_DIR, 'database'));
  const { dialect, session } = drizzle({ client });
  await dialect.migrate(
    readMigrationFiles(MIGRATIONS).slice(0, 2),
    session,
    MIGRATIONS,
  );
  await client.exec(STORED);
  await client.close();

  const server = await startServerProcess({ DATA_DIR });
  onTestFinished(server.remove);
  expect(await server.guest.ok(`GET /questions/${questionId}`)).toMatchObject({
    body: '𨋢壞咗',
    asker: { displayName: 'Okapi 李' },
  });
  const found = await server.guest.ok('GET /search?q=okapi');
  expect([idsOf(found.questions), idsOf(found.writers)]).toEqual([
    [questionId],
    [writerId],
  ]);
});
