import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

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

export function isStale(product, sources) {
  return lastChange(product) < Math.max(...sources.map(lastChange));
}
