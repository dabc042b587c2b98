import type { ClientEventPayload, Message } from '@hk-life-q/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { discardFile, type LocalFile } from '@/device/local-files';
import { useMember } from '@/hooks/auth/use-me';
import { useComposer, type Composer } from '@/hooks/ui/use-composer';
import { uploadMedia } from '@/lib/api';
import type { Attachment } from '@/lib/images/kept-images';
import { publishWithImages } from '@/lib/images/uploads';
import { emit } from '@/lib/realtime';

export type Destination = {
  roomId: string;
  onSent: (message: Message) => void;
};

function send(message: ClientEventPayload<'message:send'>): Promise<Message> {
  return emit('message:send', message);
}

export function useTextMessage({
  roomId,
  onSent,
}: Destination): Composer<{ text: string }> {
  return useComposer(
    `message/${roomId}`,
    { text: '' },
    (id, { text }: { text: string }) =>
      send({ id, roomId, kind: 'text', text }),
    onSent,
  );
}

type OneImage = { images: Attachment[] };

export function useImageMessage({
  roomId,
  onSent,
}: Destination): Composer<OneImage> {
  const uploader = {
    accountId: useMember().id,
    parentType: 'message',
  } as const;
  return useComposer(
    `image-message/${roomId}`,
    { images: [] },
    (id, { images }: OneImage) =>
      publishWithImages(uploader, images, ([image]) =>
        send({
          id,
          roomId,
          kind: 'image',
          mediaId: image?.id,
          altText: image?.altText,
        }),
      ),
    onSent,
  );
}

/** One id serves the upload and the message, so trying again never sends it twice. */
export type Recorded = { id: string; file: LocalFile };

export function useVoiceMessage({
  roomId,
  onSent,
}: Destination): UseMutationResult<Message, Error, Recorded> {
  const accountId = useMember().id;
  return useMutation({
    mutationFn: async ({ id, file }: Recorded) => {
      await uploadMedia(
        { id, parentType: 'message', parentId: id, kind: 'voice' },
        file,
        { accountId },
      );
      return send({ id, roomId, kind: 'voice', mediaId: id });
    },
    onSuccess: (message, { file }) => {
      void discardFile(file);
      onSent(message);
    },
  });
}
