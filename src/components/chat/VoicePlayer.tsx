import type { MediaItem } from '@hk-life-q/contract';
import { useMutation } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { playVoice } from '@/device/player';
import { loadPrivateMedia } from '@/device/private-media';
import { asClock } from '@/lib/chat/clock';
import { currentAccountId, mediaAccessOf } from '@/lib/session';
import { showToast } from '@/lib/ui/toast';

type VoicePlayerProps = { voice: MediaItem };

/** Give it the voice's id as its key, so that a recycled row stops playing. */
export function VoicePlayer({ voice }: VoicePlayerProps) {
  const { t } = useTranslation();
  const [playedSec, setPlayedSec] = useState<number>();
  const playback = useRef<ReturnType<typeof playVoice>>(undefined);
  const seconds = voice.durationSec ?? 1;
  const isPlaying = playedSec !== undefined;

  const complain = (): void =>
    showToast(t('chat.cannotPlay'), { kind: 'error' });
  const download = useMutation({
    mutationFn: () =>
      loadPrivateMedia(voice.url, mediaAccessOf(currentAccountId())),
    onError: complain,
  });

  function play(): void {
    // Given here, it is not called if the message has left the screen meanwhile.
    download.mutate(undefined, {
      onSuccess: uri => {
        playback.current = playVoice(uri, {
          onProgress: ({ positionMs }) => setPlayedSec(positionMs / 1000),
          onEnd: () => setPlayedSec(undefined),
        });
        playback.current.catch(complain);
      },
    });
  }

  function stop(): void {
    playback.current?.then(playing => playing.stop()).catch(() => {});
  }
  useEffect(() => stop, []);

  return (
    <View className="w-52 max-w-full flex-row items-center gap-2">
      <IconButton
        icon={isPlaying ? Square : Play}
        variant="primary"
        label={isPlaying ? t('chat.stop') : t('chat.play', { seconds })}
        pending={download.isPending}
        onPress={isPlaying ? stop : play}
      />
      <View
        role="progressbar"
        aria-label={t('chat.voice')}
        aria-valuemin={0}
        aria-valuemax={seconds}
        aria-valuenow={Math.floor(playedSec ?? 0)}
        className="h-1.5 flex-1 overflow-hidden rounded-full bg-input"
      >
        <View
          className="h-full bg-primary"
          style={{
            width: `${Math.min(100, ((playedSec ?? 0) / seconds) * 100)}%`,
          }}
        />
      </View>
      <Text variant="label">{asClock(playedSec ?? seconds)}</Text>
    </View>
  );
}
