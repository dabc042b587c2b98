import BlobUtil from 'react-native-blob-util';

import type { LocalFile } from './file-types';
import {
  makeFolder,
  pathOf,
  removePath,
  scratchPath,
  uriOf,
} from './phone-paths';

// Callers store keys, never paths: iOS moves the app's folder at each update.
function folderOf(accountId: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/kept/${accountId}`;
}

function pathFor(accountId: string, key: string): string {
  return `${folderOf(accountId)}/${key}.jpg`;
}

function keptAt(path: string): LocalFile {
  return { uri: uriOf(path), type: 'image/jpeg' };
}

/** Keeps a copy of a picked image across restarts. `key` is a UUID. */
export async function keepFile(
  accountId: string,
  key: string,
  file: LocalFile,
): Promise<LocalFile> {
  const path = pathFor(accountId, key);
  // Copied aside first, so that a crash never leaves half an image under the key.
  const copy = await scratchPath('part');
  await BlobUtil.fs.cp(pathOf(file.uri), copy);
  await makeFolder(folderOf(accountId));
  await removePath(path);
  await BlobUtil.fs.mv(copy, path);
  return keptAt(path);
}

export async function findKeptFile(
  accountId: string,
  key: string,
): Promise<LocalFile | null> {
  const path = pathFor(accountId, key);
  return (await BlobUtil.fs.exists(path)) ? keptAt(path) : null;
}

export function removeKeptFile(accountId: string, key: string): Promise<void> {
  return removePath(pathFor(accountId, key));
}

export function wipeKeptFiles(accountId: string): Promise<void> {
  return removePath(folderOf(accountId));
}
