import { MAX_IMAGE_SIDE_PX } from '@hk-life-q/rules';

import { addressOf } from './browser-blobs.web';
import {
  compressChosen,
  fitWithin,
  type ImageSource,
  JPEG_QUALITY,
  type PickedImage,
  type PickOutcome,
} from './image-picking';

function chooseFiles(source: ImageSource): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  } else {
    input.multiple = true;
  }
  return new Promise(resolve => {
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events from an input outside the document.
    document.body.append(input);
    input.click();
  });
}

async function compress(file: File): Promise<PickedImage> {
  const upright = await createImageBitmap(file);
  const { width, height } = fitWithin(MAX_IMAGE_SIDE_PX, upright);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  // JPEG has no transparency, and would turn it black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const type = 'image/jpeg';
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return { uri: addressOf(blob), type, width, height, bytes: blob.size };
}

export async function pickImages(
  source: ImageSource,
  room: number,
): Promise<PickOutcome> {
  const files = await chooseFiles(source);
  return files.length === 0
    ? { status: 'cancelled' }
    : compressChosen(files, room, compress);
}
