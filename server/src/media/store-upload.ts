import { randomUUID } from 'node:crypto';

import type { MediaItem } from '@hk-life-q/contract';
import { eq } from 'drizzle-orm';

import { presentMedia } from '../db/projections';
import { media } from '../db/schema';
import { sha256 } from '../hash';
import { invalidField, Refusal } from '../refusal';
import type { Services, Viewer } from '../services';
import { checkVoice } from './check-voice';
import { cleanImage, type CleanImage } from './clean-image';
import type { Upload } from './read-upload';
import { removeFiles, thumbnailKey } from './stored-files';

type Stored = Pick<CleanImage, 'bytes'> &
  Partial<Pick<CleanImage, 'thumbnail'>>;

async function putFiles(
  { files, log }: Services,
  storageKey: string,
  { bytes, thumbnail }: Stored,
): Promise<void> {
  try {
    await files.put(storageKey, bytes);
    if (thumbnail) {
      await files.put(thumbnailKey(storageKey), thumbnail);
    }
  } catch (err) {
    log.error({ err }, 'could not store an upload');
    await removeFiles(files, storageKey).catch(() => {});
    throw new Refusal(503, 'storage_unavailable');
  }
}

/** The files are safe before the row exists, so no row ever points at nothing. */
export async function storeUpload(
  services: Services,
  viewer: Viewer,
  upload: Upload,
): Promise<MediaItem> {
  const {
    id = randomUUID(),
    parentType,
    parentId,
    kind,
    altText,
    file,
  } = upload;
  if (kind === 'voice' && parentType !== 'message') {
    throw invalidField('kind', 'invalid');
  }
  const checked =
    kind === 'image' ? await cleanImage(file) : await checkVoice(file);
  const storageKey = randomUUID();
  const fingerprint = sha256(file);
  await putFiles(services, storageKey, checked);

  const [created] = await services.db
    .insert(media)
    .values({
      ...checked,
      id,
      ownerId: viewer.id,
      parentType,
      parentId,
      kind,
      altText: altText || null,
      storageKey,
      fingerprint,
      bytes: checked.bytes.length,
    })
    .onConflictDoNothing()
    .returning();
  if (created) {
    return presentMedia(created);
  }
  await removeFiles(services.files, storageKey);
  const [first] = await services.db
    .select()
    .from(media)
    .where(eq(media.id, id));
  if (first?.ownerId !== viewer.id || first.fingerprint !== fingerprint) {
    throw new Refusal(409, 'id_taken');
  }
  return presentMedia(first);
}
