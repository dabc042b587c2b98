// Runs before anything is installed, so it uses only Node itself.
import { execSync } from 'node:child_process';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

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

function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) {
    return stats?.mtimeMs ?? 0;
  }
  const names = readdirSync(path).filter(
    name => name !== 'node_modules' && name !== 'dist',
  );
  return Math.max(0, ...names.map(name => lastChange(join(path, name))));
}

function isStale(product, sources) {
  return lastChange(product) < Math.max(...sources.map(lastChange));
}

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
