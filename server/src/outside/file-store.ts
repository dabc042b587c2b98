import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Keys are made by the server, and a stored file never changes. */
export type FileStore = {
  /** Resolves once the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
};

export function folderStore(folder: string): FileStore {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { flush: true, mode: 0o600 });
      if (process.platform !== 'win32') {
        const directory = await open(dirname(path));
        await directory.sync().finally(() => directory.close());
      }
    },
    get: key => readFile(pathOf(key)),
    remove: key => rm(pathOf(key), { force: true }),
  };
}

export function memoryStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    async put(key, bytes) {
      files.set(key, bytes);
    },
    async get(key) {
      return files.get(key) ?? Promise.reject(new Error('No such file'));
    },
    async remove(key) {
      files.delete(key);
    },
  };
}
