import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showErrorOnForm } from '@/lib/api';
import { contentOf, type DraftContent } from '@/lib/drafts/draft';

import { LastLook } from './LastLook';

/** Half of the footer, or a line of its own when large text would break its words. */
export const FOOTER_BUTTON = 'min-w-[47%] grow';

type PublishButtonProps<Result> = {
  form: UseFormReturn<DraftContent>;
  label: string;
  publish: (content: DraftContent) => Promise<Result>;
  /** Not called if the screen has been left meanwhile. */
  onPublished: (result: Result) => void;
};

/** Checks the form, offers a last look, and only then publishes. */
export function PublishButton<Result>({
  form,
  label,
  publish,
  onPublished,
}: PublishButtonProps<Result>) {
  const { t } = useTranslation();
  const [isLooking, setIsLooking] = useState(false);
  const close = (): void => setIsLooking(false);
  const { mutate, isPending } = useMutation({
    mutationFn: publish,
    onError: error => showErrorOnForm(error, form),
    onSettled: close,
  });

  function look(): void {
    Keyboard.dismiss();
    setIsLooking(true);
  }

  return (
    <>
      <Button
        label={label}
        className={FOOTER_BUTTON}
        pending={isPending}
        onPress={() => form.handleSubmit(look)()}
      />
      <Sheet open={isLooking} onClose={close} title={t('ask.lastLook.title')}>
        <LastLook
          form={form}
          isPublishing={isPending}
          onPublish={() =>
            mutate(contentOf(form.getValues()), { onSuccess: onPublished })
          }
          onBack={close}
        />
      </Sheet>
    </>
  );
}
