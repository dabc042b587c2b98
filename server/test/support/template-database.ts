import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSettings } from '../../src/settings';
import { startServer } from '../../src/server';

// A first start of the local database takes seconds, so every test server copies one.
export default async function setup(project) {
  const folder = await mkdtemp(join(tmpdir(), 'life-q-template-'));
  const server = await startServer(
    readSettings({ DATA_DIR: folder, PORT: '0' }),
  );
  await server.stop();
  project.provide('templateDataDir', folder);
  return () => rm(folder, { recursive: true });
}
