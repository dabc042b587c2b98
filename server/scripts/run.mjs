import { fileURLToPath } from 'node:url';

import { isStale } from '../../scripts/is-stale.mjs';

const SOURCES = [
  'src',
  'scripts',
  'package.json',
  '../packages',
  '../pnpm-lock.yaml',
];

const inServer = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

if (isStale(inServer('dist/cli.js'), SOURCES.map(inServer))) {
  const { buildServer } = await import('./build.mjs');
  await buildServer();
}
await import('../dist/cli.js');
