// Binaries are not on the PATH when a package manager packs a git checkout, so Vite is imported.
import { cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build as buildWeb } from 'vite';

import { buildServer } from './build.mjs';

process.chdir(fileURLToPath(new URL('../..', import.meta.url)));
await rm('server/dist', { recursive: true, force: true });
await buildServer();
await buildWeb({ configFile: 'web/vite.config.mts', logLevel: 'warn' });
await cp('web/dist', 'server/dist/web', { recursive: true });
