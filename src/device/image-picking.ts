import { MAX_UPLOAD_BYTES } from '@hk-life-q/rules';

import type { LocalFile } from './file-types';

export const JPEG_QUALITY = 0.8;

export type ImageSource = 'library' | 'camera';
export type ImageRefusal = 'unreadable' | 'too_large';
export type PickedImage = LocalFile & {
  width: number;
  height: number;
  bytes: number;
};

export type PickOutcome =
  | {
      status: 'picked';
      images: PickedImage[];
      /** One entry for each chosen file that could not be used. */
      refused: ImageRefusal[];
      /** How many were chosen beyond the room left. */
      surplus: number;
    }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

/** Compresses one at a time, since a decoded photo takes tens of megabytes. */
export async function compressChosen<Chosen>(
  chosen: readonly Chosen[],
  room: number,
  compress: (one: Chosen) => Promise<PickedImage>,
): Promise<PickOutcome> {
  const images: PickedImage[] = [];
  const refused: ImageRefusal[] = [];
  for (const one of chosen) {
    if (images.length >= room) {
      break;
    }
    const image = await compress(one).catch(() => null);
    if (image && image.bytes <= MAX_UPLOAD_BYTES) {
      images.push(image);
    } else {
      refused.push(image ? 'too_large' : 'unreadable');
    }
  }
  const surplus = chosen.length - images.length - refused.length;
  return { status: 'picked', images, refused, surplus };
}

export function fitWithin(
  side: number,
  { width, height }: { width: number; height: number },
): { width: number; height: number } {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
