import type { Playback, PlaybackListeners } from './speaker';

export async function openSpeaker(
  uri: string,
  { onProgress, onEnd }: PlaybackListeners,
): Promise<Playback> {
  const audio = new Audio(uri);
  audio.ontimeupdate = () =>
    onProgress({
      positionMs: audio.currentTime * 1000,
      durationMs: audio.duration * 1000,
    });
  await audio.play();
  audio.onended = audio.onerror = onEnd;
  return {
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    stop: async () => {
      audio.ontimeupdate = audio.onended = audio.onerror = null;
      audio.pause();
    },
  };
}
