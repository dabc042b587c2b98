import { copyText } from '@/device/clipboard';
import { i18n } from '@/lib/i18n/i18n';
import { showToast } from '@/lib/ui/toast';

/** Copies a text that can no longer be sent, and says whether that worked. */
export function copyWords(words: string): Promise<void> {
  return copyText(words).then(
    () => showToast(i18n.t('unsent.copied')),
    () => showToast(i18n.t('states.failed'), { kind: 'error' }),
  );
}
