import { MAX_VOICE_SEC, MIN_VOICE_SEC } from '@hk-life-q/rules';

import { Refusal } from '../refusal';

// An encoder pads the sound to whole frames, which adds a little to its length.
const PADDING_SEC = 0.5;

export type CheckedVoice = {
  bytes: Buffer;
  contentType: string;
  durationSec: number;
};

/** Reads the real codec and length from the file. */
export async function checkVoice(bytes: Buffer): Promise<CheckedVoice> {
  const { parseBuffer } = await import('music-metadata');
  const parsed = await parseBuffer(bytes, undefined, {
    duration: true,
    skipCovers: true,
  }).catch(() => undefined);
  const { codec, container, duration, hasVideo } = parsed?.format ?? {};
  if (!codec?.includes('AAC') || hasVideo || duration === undefined) {
    throw new Refusal(400, 'not_aac');
  }
  if (!(duration >= MIN_VOICE_SEC && duration < MAX_VOICE_SEC + PADDING_SEC)) {
    throw new Refusal(400, 'voice_length', {
      min: MIN_VOICE_SEC,
      max: MAX_VOICE_SEC,
    });
  }
  return {
    bytes,
    contentType: container?.startsWith('ADTS') ? 'audio/aac' : 'audio/mp4',
    durationSec: Math.round(duration),
  };
}
