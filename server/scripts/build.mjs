import { mkdir, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build, stop } from 'esbuild';

const { dependencies } = createRequire(import.meta.url)('../package.json');

/** Bundles the server with the workspace's packages into `dist/`. */
export async function buildServer() {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['src/cli.ts'],
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    // In Node 20, each object made by `{ ...one, more }` has a shape of its own, which slows all that reads it.
    supported: { 'object-rest-spread': false },
    external: Object.keys(dependencies),
    write: false,
  });
  await stop();
  // Renamed into place, the entry last, since another server may be starting from the same files.
  const isEntry = ({ path }) => Number(basename(path) === 'cli.js');
  outputFiles.sort((a, b) => isEntry(a) - isEntry(b));
  for (const { path, contents } of outputFiles) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(`${path}.${process.pid}`, contents, { mode: 0o755 });
    await rename(`${path}.${process.pid}`, path);
  }
}
