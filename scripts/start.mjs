// Runs before anything is installed, so it uses only Node itself.
import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { isStale } from './is-stale.mjs';

const INSTALL_STAMP = 'node_modules/.installed';
const WEB_SOURCES = [
  'App.tsx',
  'global.css',
  'tailwind.config.js',
  'pnpm-lock.yaml',
  'src',
  'packages',
  'web',
];

// The build tools are development dependencies, which NODE_ENV=production would leave out.
const buildEnv = { ...process.env, NODE_ENV: undefined };

if (isStale(INSTALL_STAMP, ['pnpm-lock.yaml'])) {
  execSync('npm run setup', { stdio: 'inherit', env: buildEnv });
  writeFileSync(INSTALL_STAMP, '');
}
if (isStale('web/dist/index.html', WEB_SOURCES)) {
  execSync('npm run web:build', { stdio: 'inherit', env: buildEnv });
}
await import('../server/scripts/run.mjs');
