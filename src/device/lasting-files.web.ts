import { createStore, del, get, keys, set } from 'idb-keyval';

import { addressOf, blobAt, release } from './browser-blobs.web';
import type { LocalFile } from './file-types';

const TYPE = 'image/jpeg';

const store = createStore('hk-life-q-files', 'kept');
const opened = new Map<string, LocalFile>();

function open(name: string, bytes: ArrayBuffer): LocalFile {
  const file = opened.get(name) ?? {
    uri: addressOf(new Blob([bytes], { type: TYPE }), true),
    type: TYPE,
  };
  opened.set(name, file);
  return file;
}

function close(name: string): void {
  const file = opened.get(name);
  if (file) {
    opened.delete(name);
    release(file.uri);
  }
}

export async function keepFile(
  accountId: string,
  key: string,
  file: LocalFile,
): Promise<LocalFile> {
  const name = `${accountId}/${key}`;
  // Bytes, because Safari's private windows refuse to store a Blob.
  const bytes = await blobAt(file.uri).arrayBuffer();
  await set(name, bytes, store);
  close(name);
  return open(name, bytes);
}

export async function findKeptFile(
  accountId: string,
  key: string,
): Promise<LocalFile | null> {
  const name = `${accountId}/${key}`;
  const bytes = await get<ArrayBuffer>(name, store);
  return bytes ? open(name, bytes) : null;
}

async function listKeptFiles(accountId: string): Promise<string[]> {
  const prefix = `${accountId}/`;
  return (await keys<string>(store))
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length));
}

export async function removeKeptFile(
  accountId: string,
  key: string,
): Promise<void> {
  const name = `${accountId}/${key}`;
  await del(name, store);
  close(name);
}

export async function wipeKeptFiles(accountId: string): Promise<void> {
  const kept = await listKeptFiles(accountId);
  await Promise.all(kept.map(key => removeKeptFile(accountId, key)));
}
