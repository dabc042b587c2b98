import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioBufferSource,
  BufferTarget,
  canEncodeAudio,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const SPEECH = { numberOfChannels: 1, sampleRate: 48_000, bitrate: 96_000 };

const encoderReady = canEncodeAudio('aac', SPEECH).then(isBuiltIn => {
  if (!isBuiltIn) {
    registerAacEncoder();
  }
});

async function decodeToMono(recorded: Blob): Promise<AudioBuffer> {
  const { sampleRate } = SPEECH;
  const decoded = await new OfflineAudioContext(
    1,
    1,
    sampleRate,
  ).decodeAudioData(await recorded.arrayBuffer());
  const mixer = new OfflineAudioContext(1, decoded.length, sampleRate);
  const source = new AudioBufferSourceNode(mixer, { buffer: decoded });
  source.connect(mixer.destination);
  source.start();
  return mixer.startRendering();
}

/** Most browsers record Opus, which an iPhone cannot play. Null if no encoder runs. */
export async function toAac(recorded: Blob): Promise<Blob | null> {
  const speech = await decodeToMono(recorded);
  const target = new BufferTarget();
  try {
    await encoderReady;
    const output = new Output({ format: new Mp4OutputFormat(), target });
    const track = new AudioBufferSource({
      codec: 'aac',
      bitrate: SPEECH.bitrate,
    });
    output.addAudioTrack(track);
    await output.start();
    await track.add(speech);
    await output.finalize();
  } catch {
    return null;
  }
  return target.buffer && new Blob([target.buffer], { type: 'audio/mp4' });
}
