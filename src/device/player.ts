import { openSpeaker, type Playback, type PlaybackListeners } from './speaker';

export type { Playback, PlaybackListeners };

let stopCurrent: (() => Promise<void>) | undefined;

export async function stopPlaying(): Promise<void> {
  await stopCurrent?.();
}

/**
 * Plays a local address, one at a time. `onEnd` is called once however it ends:
 * finished, stopped, failed, or replaced by another message or a recording.
 */
export async function playVoice(
  uri: string,
  { onProgress, onEnd }: PlaybackListeners,
): Promise<Playback> {
  const opening = stopPlaying().then(() =>
    openSpeaker(uri, { onProgress, onEnd: () => stop() }),
  );
  const stop = async (): Promise<void> => {
    if (stopCurrent === stop) {
      stopCurrent = undefined;
      onEnd();
      await opening.then(speaker => speaker.stop()).catch(() => {});
    }
  };
  stopCurrent = stop;
  try {
    const speaker = await opening;
    return {
      pause: async () => stopCurrent === stop && speaker.pause(),
      resume: async () => stopCurrent === stop && speaker.resume(),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
