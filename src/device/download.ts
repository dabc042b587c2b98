import BlobUtil from 'react-native-blob-util';

import { FILE_EXTENSIONS, fileTypeOf, type LocalFile } from './file-types';
import { removePath, scratchPath, uriOf } from './phone-paths';

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
};
export type Downloaded = { file: LocalFile; bytes: number };

/** Gives the file of a 200 reply, or else the status. */
export async function download({
  url,
  headers,
  timeoutMs,
}: DownloadRequest): Promise<Downloaded | number> {
  // The library saves whatever body comes, an error's included.
  const path = await scratchPath('part');
  try {
    const reply = await BlobUtil.config({ path, timeout: timeoutMs }).fetch(
      'GET',
      url,
      headers,
    );
    const { status, headers: replyHeaders } = reply.info();
    if (status !== 200) {
      return status;
    }
    const type = fileTypeOf(new Headers(replyHeaders).get('content-type'));
    // iOS tells an image or a sound by its extension.
    const named = await scratchPath(FILE_EXTENSIONS[type]);
    await BlobUtil.fs.mv(path, named);
    const bytes = Number((await BlobUtil.fs.stat(named)).size);
    return { file: { uri: uriOf(named), type }, bytes };
  } finally {
    await removePath(path);
  }
}
