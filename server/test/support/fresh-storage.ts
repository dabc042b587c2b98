import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { inject } from 'vitest';

/** When set, every test server gets a database of its own on that PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an unused database and data folder, and a way to remove them. */
export async function freshStorage({
  local = !POSTGRES_URL,
  encoding = 'UTF8',
} = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'life-q-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (local) {
    await cp(inject('templateDataDir'), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(
    `create database ${name} encoding ${encoding} template template0`,
  );
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, POSTGRES_URL).href },
    remove: () =>
      onPostgres(`drop database ${name} with (force)`).then(removeFolder),
  };
}
