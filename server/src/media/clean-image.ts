import { MAX_IMAGE_SIDE_PX } from '@hk-life-q/rules';
import type { Sharp } from 'sharp';

import { Refusal } from '../refusal';

// A phone's full-size photo fits; a small file that unpacks to gigabytes does not.
const MAX_MEGAPIXELS = 50;
const THUMBNAIL_SIDE_PX = 800;

export type CleanImage = {
  bytes: Buffer;
  thumbnail: Buffer;
  contentType: string;
  width: number;
  height: number;
};

async function loadSharp(): Promise<typeof import('sharp').default> {
  // Loaded at the first upload, which keeps it out of the start-up time.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // No other format's parser ever sees an upload.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'],
  });
  return sharp;
}
let loadedSharp: ReturnType<typeof loadSharp> | undefined;

function fitted(image: Sharp, side: number): Sharp {
  return image
    .clone()
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

/** Judges a file by its content, and draws it anew: upright, and with no metadata. */
export async function cleanImage(upload: Buffer): Promise<CleanImage> {
  const sharp = await (loadedSharp ??= loadSharp());
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(() => {
    throw new Refusal(400, 'not_an_image');
  });
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refusal(413, 'too_many_pixels', { megapixels: MAX_MEGAPIXELS });
  }
  const [full, thumbnail] = await Promise.all([
    fitted(image, MAX_IMAGE_SIDE_PX).toBuffer({ resolveWithObject: true }),
    fitted(image, THUMBNAIL_SIDE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  ]).catch(() => {
    throw new Refusal(400, 'damaged_image');
  });
  return {
    bytes: full.data,
    thumbnail,
    contentType: `image/${format}`,
    width: full.info.width,
    height: full.info.height,
  };
}
