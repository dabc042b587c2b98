import type { MediaParentType } from '@hk-life-q/rules';
import { create } from 'zustand';

import { findKeptFile } from '@/device/lasting-files';
import type { LocalFile } from '@/device/local-files';
import { loadPrivateMedia, MediaRefusedError } from '@/device/private-media';
import { ApiError, describeError, isRefusal, uploadMedia } from '@/lib/api';
import { i18n } from '@/lib/i18n/i18n';
import { mediaAccessOf } from '@/lib/session';

import {
  type Attachment,
  awaitsUpload,
  keepImage,
  noteImage,
} from './kept-images';

export type Uploader = { accountId: string; parentType: MediaParentType };

export type Upload =
  | { status: 'uploading'; progress: number }
  | { status: 'done' }
  | { status: 'failed'; error: unknown };

/** By image id. */
export const useUploadStore = create<Record<string, Upload | undefined>>(
  () => ({}),
);

const underWay = new Map<string, Promise<void>>();

function report(id: string, upload: Upload): void {
  useUploadStore.setState({ [id]: upload });
}

export function imagePath(id: string): string {
  return `/media/${id}`;
}

async function send(
  { accountId, parentType }: Uploader,
  id: string,
): Promise<void> {
  const file =
    (await awaitsUpload(accountId, id)) && (await findKeptFile(accountId, id));
  if (!file) {
    return;
  }
  const onProgress = (progress: number): void =>
    report(id, { status: 'uploading', progress });
  onProgress(0);
  // The submit names the real parent and the alt texts, which may change until then.
  await uploadMedia({ id, parentType, parentId: id, kind: 'image' }, file, {
    accountId,
    onProgress,
  });
  await noteImage(accountId, id, true);
}

/** Uploads an image unless that is done or under way. Safe to call again and again. */
export function uploadImage(uploader: Uploader, id: string): Promise<void> {
  if (useUploadStore.getState()[id]?.status === 'done') {
    return Promise.resolve();
  }
  const upload =
    underWay.get(id) ??
    send(uploader, id)
      .then(
        () => report(id, { status: 'done' }),
        (error: unknown) => {
          report(id, { status: 'failed', error });
          throw error;
        },
      )
      .finally(() => underWay.delete(id));
  underWay.set(id, upload);
  return upload;
}

function refusal(message: string): ApiError {
  return new ApiError('refused', { code: 'image_not_uploaded', message });
}

export function describeFailure(index: number, error: unknown): string {
  const reason = describeError(error);
  return i18n.t('images.failed', { number: index + 1, reason });
}

async function uploadAll(
  uploader: Uploader,
  images: Attachment[],
): Promise<void> {
  await Promise.all(
    images.map(({ id }, index) =>
      uploadImage(uploader, id).catch((error: unknown) => {
        throw refusal(describeFailure(index, error));
      }),
    ),
  );
}

async function fetchOwnImage(
  accountId: string,
  id: string,
  index: number,
): Promise<LocalFile> {
  try {
    const uri = await loadPrivateMedia(imagePath(id), mediaAccessOf(accountId));
    return { uri, type: 'image/jpeg' };
  } catch (error) {
    throw error instanceof MediaRefusedError
      ? refusal(i18n.t('images.missing', { number: index + 1 }))
      : new ApiError('offline');
  }
}

async function copyImage(
  accountId: string,
  { id, altText }: Attachment,
  index: number,
): Promise<Attachment> {
  const file =
    (await findKeptFile(accountId, id)) ??
    (await fetchOwnImage(accountId, id, index));
  return { id: await keepImage(accountId, file), altText };
}

/**
 * Runs `publish` once every image is uploaded. An upload may have been swept, or published with
 * another copy of the draft; then `publish` runs once more, with fresh copies of the images.
 */
export async function publishWithImages<Result>(
  uploader: Uploader,
  images: Attachment[],
  publish: (uploaded: Attachment[]) => Promise<Result>,
): Promise<Result> {
  await uploadAll(uploader, images);
  try {
    return await publish(images);
  } catch (error) {
    if (!isRefusal(error, 'upload_unavailable')) {
      throw error;
    }
  }
  const copies = await Promise.all(
    images.map((image, index) => copyImage(uploader.accountId, image, index)),
  );
  await uploadAll(uploader, copies);
  return publish(copies);
}
