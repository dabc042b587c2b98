import { TEXT_LIMITS } from '@hk-life-q/rules';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from '@/components/states/FormError';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SendRow } from '@/components/ui/send-row';
import { Sheet } from '@/components/ui/sheet';
import { newId } from '@/device/ids';
import { discardFile } from '@/device/local-files';
import { openSystemSettings } from '@/device/system-settings';
import { useRecorder } from '@/hooks/chat/use-recorder';
import {
  useTextMessage,
  useVoiceMessage,
  type Destination,
} from '@/hooks/chat/use-sending';
import { describeError } from '@/lib/api';
import { showToast } from '@/lib/ui/toast';

import { ImageMessageForm } from './ImageMessageForm';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';

export function MessageComposer(destination: Destination) {
  const { t } = useTranslation();
  const { form, isSending, submit } = useTextMessage(destination);
  const voice = useVoiceMessage(destination);
  const recorder = useRecorder(file => voice.mutate({ id: newId(), file }));
  const [isChoosingImage, setChoosingImage] = useState(false);
  const { mode, problem } = recorder;

  async function openSettings(): Promise<void> {
    if (!(await openSystemSettings())) {
      showToast(t('chat.browserSettings'));
    }
  }

  return (
    <>
      {problem && (
        <Banner
          kind="warning"
          message={t(`chat.problems.${problem}`)}
          action={
            problem === 'denied'
              ? { label: t('images.openSettings'), onPress: openSettings }
              : undefined
          }
        />
      )}
      {voice.isError && (
        <Banner
          kind="error"
          title={t('chat.voiceNotSent')}
          message={describeError(voice.error)}
        >
          <View className="flex-row justify-end gap-2">
            <Button
              variant="quiet"
              size="sm"
              label={t('common.delete')}
              onPress={() => {
                void discardFile(voice.variables.file);
                voice.reset();
              }}
            />
            <Button
              variant="outline"
              size="sm"
              label={t('common.retry')}
              onPress={() => voice.mutate(voice.variables)}
            />
          </View>
        </Banner>
      )}
      <FormError control={form.control} />
      <View className="-ml-2 flex-row items-start gap-1">
        <RecordButton recorder={recorder} pending={voice.isPending} />
        {mode ? (
          <RecordingBar recorder={recorder} />
        ) : (
          <>
            <IconButton
              icon={ImagePlus}
              label={t('chat.sendImage')}
              className="-ml-1 mt-0.5"
              onPress={() => setChoosingImage(true)}
            />
            <SendRow
              className="flex-1"
              control={form.control}
              name="text"
              label={t('chat.message')}
              limit={TEXT_LIMITS.messageText}
              isSending={isSending}
              onChangeText={recorder.dismissProblem}
              onSend={submit}
            />
          </>
        )}
      </View>
      <Sheet
        open={isChoosingImage}
        onClose={() => setChoosingImage(false)}
        title={t('chat.sendImage')}
      >
        <ImageMessageForm
          roomId={destination.roomId}
          onSent={message => {
            setChoosingImage(false);
            destination.onSent(message);
          }}
        />
      </Sheet>
    </>
  );
}
