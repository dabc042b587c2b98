import { MAX_IMAGE_SIDE_PX } from '@hk-life-q/rules';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Image as Compressor } from 'react-native-compressor';
import {
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import {
  compressChosen,
  fitWithin,
  type ImageSource,
  JPEG_QUALITY,
  type PickedImage,
  type PickOutcome,
} from './image-picking';
import { pathOf, removePath, scratchPath, uriOf } from './phone-paths';

export type * from './image-picking';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Below 1 the picker re-encodes, which converts HEIC and drops the location.
  quality: 0.9,
  // The compressor does the last halving, which keeps small print legible.
  maxWidth: MAX_IMAGE_SIDE_PX * 2,
  maxHeight: MAX_IMAGE_SIDE_PX * 2,
};

const PICKER_FAILURES: Record<ErrorCode, PickOutcome> = {
  permission: { status: 'denied' },
  camera_unavailable: { status: 'unavailable' },
  others: { status: 'picked', images: [], refused: ['unreadable'], surplus: 0 },
};

async function compress({
  uri,
  width = 0,
  height = 0,
}: Asset): Promise<PickedImage> {
  // On iOS the compressor crashes the app on a file that it cannot decode.
  if (!uri || width <= 0 || height <= 0) {
    throw new Error('Not an image');
  }
  const base64 = await Compressor.compress(uri, {
    compressionMethod: 'auto',
    maxWidth: MAX_IMAGE_SIDE_PX,
    maxHeight: MAX_IMAGE_SIDE_PX,
    quality: JPEG_QUALITY,
    output: 'jpg',
    // Asked for a file, it gives back the original, of any type, if that is smaller.
    returnableOutputType: 'base64',
  });
  const path = await scratchPath('jpg');
  await BlobUtil.fs.writeFile(path, base64.replace(/\s/g, ''), 'base64');
  return {
    uri: uriOf(path),
    type: 'image/jpeg',
    bytes: Number((await BlobUtil.fs.stat(path)).size),
    ...fitWithin(MAX_IMAGE_SIDE_PX, { width, height }),
  };
}

async function removePickersCopy({ uri = '' }: Asset): Promise<void> {
  const path = pathOf(uri);
  // An old Android gallery may hand over the person's own file instead of a copy.
  if (Platform.OS === 'ios' || path.startsWith(BlobUtil.fs.dirs.CacheDir)) {
    await removePath(path);
  }
}

async function takePhoto(): Promise<ImagePickerResponse> {
  // Android borrows the camera app and needs no permission.
  const access =
    Platform.OS === 'ios'
      ? await request(PERMISSIONS.IOS.CAMERA)
      : RESULTS.GRANTED;
  if (access === RESULTS.GRANTED) {
    return launchCamera(PICKER_OPTIONS);
  }
  return {
    errorCode:
      access === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission',
  };
}

/** Gives at most `room` upright JPEGs. Call it straight from a tap. */
export async function pickImages(
  source: ImageSource,
  room: number,
): Promise<PickOutcome> {
  const { assets = [], errorCode } =
    source === 'camera'
      ? await takePhoto()
      : await launchImageLibrary({
          ...PICKER_OPTIONS,
          // To the picker, 0 means no limit.
          selectionLimit: Math.max(1, room),
        });
  if (errorCode) {
    return PICKER_FAILURES[errorCode];
  }
  if (assets.length === 0) {
    return { status: 'cancelled' };
  }
  const outcome = await compressChosen(assets, room, compress);
  await Promise.allSettled(assets.map(removePickersCopy));
  return outcome;
}
