import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { extract } from 'tar-stream';
import { z } from 'zod';

// A backup is a gzipped tar: the manifest, then `rows/<table>/<n>.json`, then `media/<key>`.
export const BACKUP_FORMAT = 1;
export const MANIFEST_NAME = 'manifest.json';

export const Manifest = z.object({
  format: z.int(),
  schema: z.int(),
  createdAt: z.string(),
  rowOrder: z.int(),
});
export type Manifest = z.output<typeof Manifest>;

export type Entry = { name: string; bytes: Buffer };

export type Progress = {
  start(stage: string, total: number): void;
  advance(amount: number): void;
};

/** Throws, at the latest after the last entry, if the file is cut short or its checksum is wrong. */
export async function* readEntries(
  file: string,
  progress: Progress,
): AsyncGenerator<Entry> {
  const entries = extract();
  const source = createReadStream(file).on('data', chunk =>
    progress.advance(chunk.length),
  );
  const read = new Promise<Error | null>(resolve =>
    pipeline(source, createGunzip(), entries, resolve),
  );
  for await (const entry of entries) {
    yield { name: entry.header.name, bytes: await buffer(entry) };
  }
  const error = await read;
  if (error) {
    throw error;
  }
}
