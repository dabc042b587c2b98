import {
  blobAt,
  isScratch,
  release,
  scratchAddresses,
} from './browser-blobs.web';
import { FILE_EXTENSIONS, type LocalFile } from './file-types';

export type { LocalFile };

export function appendFile(form: FormData, { uri, type }: LocalFile): void {
  form.append('file', blobAt(uri), `upload.${FILE_EXTENSIONS[type]}`);
}

export async function discardFile({ uri }: LocalFile): Promise<void> {
  if (isScratch(uri)) {
    release(uri);
  }
}

export async function discardAllFiles(): Promise<void> {
  scratchAddresses().forEach(release);
}
