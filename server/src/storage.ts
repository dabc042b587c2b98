import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { rowsOf, type Database } from './db/database';
import type { Log } from './log';
import { folderStore, memoryStore, type FileStore } from './outside/file-store';
import { lockFolder } from './outside/folder-lock';
import { s3Store } from './outside/s3-store';
import type { Settings } from './settings';
import { reasonOf, StartupError } from './startup-error';

export type Storage = {
  database: Database;
  files: FileStore;
  close(): Promise<void>;
};

export const LOCAL_DATABASE_FOLDER = 'database';

function chooseFileStore({ demo, S3_URL, DATA_DIR }: Settings): FileStore {
  if (demo) {
    return memoryStore();
  }
  return S3_URL ? s3Store(S3_URL) : folderStore(join(DATA_DIR, 'media'));
}

function unfitDatabase(reason: string): StartupError {
  return new StartupError(
    `Cannot use the database that DATABASE_URL names: ${reason}. The server needs one to itself, made as: createdb --owner USER --encoding UTF8 --template template0 NAME`,
  );
}

async function openPostgres(url: string, log: Log): Promise<Database> {
  const { openPostgresDatabase } = await import('./db/postgres-database');
  const database = await openPostgresDatabase(url, log).catch(error => {
    throw error instanceof StartupError
      ? error
      : unfitDatabase(reasonOf(error));
  });
  // SQL_ASCII takes Chinese without complaint, and then counts and cuts it by the byte.
  const [shown] = await rowsOf<{ server_encoding: string }>(
    database.db,
    sql`show server_encoding`,
  );
  if (shown?.server_encoding !== 'UTF8') {
    await database.close();
    throw unfitDatabase(`its encoding is ${shown?.server_encoding}`);
  }
  return database;
}

/** Opens and migrates what the settings name. Only the driver in use is loaded. */
export async function openStorage(
  settings: Settings,
  log: Log,
): Promise<Storage> {
  const { DATA_DIR, DATABASE_URL, demo } = settings;
  const files = chooseFileStore(settings);
  if (DATABASE_URL && !demo) {
    const database = await openPostgres(DATABASE_URL, log);
    return { database, files, close: database.close };
  }
  const unlock = demo ? undefined : lockFolder(DATA_DIR);
  const { openLocalDatabase } = await import('./db/local-database');
  const database = await openLocalDatabase(
    demo ? undefined : join(DATA_DIR, LOCAL_DATABASE_FOLDER),
  );
  return { database, files, close: () => database.close().finally(unlock) };
}
