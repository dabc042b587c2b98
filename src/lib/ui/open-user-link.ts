import { openWebLink } from '@/device/links';
import { i18n } from '@/lib/i18n/i18n';

import { confirm } from './confirm';
import { showToast } from './toast';

/** Shows where a user's link really leads, and opens it only if the reader agrees. */
export async function openUserLink(url: string, host: string): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('common.link.title', { host }),
    message: i18n.t('common.link.warning'),
    confirmLabel: i18n.t('common.link.open'),
  });
  if (agreed && !(await openWebLink(url))) {
    showToast(i18n.t('common.link.failed'), { kind: 'error' });
  }
}
