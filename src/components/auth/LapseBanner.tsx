import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAbout } from '@/hooks/auth/use-about';
import type { Lapse } from '@/stores/session-store';

type LapseBannerProps = { lapse: Lapse };

export function LapseBanner({ lapse }: LapseBannerProps) {
  const { t } = useTranslation();
  const email = useAbout().data?.contactEmail;
  const contact =
    lapse === 'disabled' && email
      ? `\n${t('auth.disabled.contact', { email })}`
      : '';
  return (
    <Banner
      kind={lapse === 'disabled' ? 'error' : 'warning'}
      title={t(`auth.${lapse}.title`)}
      message={t(`auth.${lapse}.hint`) + contact}
    />
  );
}
