import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/queries/use-is-online';

import { isGone, type ShownQuery } from './query-state';

type StaleBannerProps = {
  query: ShownQuery & { isFetchNextPageError?: boolean };
  className?: string;
};

/** Says when what is on screen could not be brought up to date. */
export function StaleBanner({ query, className }: StaleBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        kind="warning"
        icon={WifiOff}
        message={t('states.staleOffline')}
        className={className}
      />
    );
  }
  if (!query.error || query.isFetchNextPageError || isGone(query.error)) {
    return null;
  }
  return (
    <Banner
      kind="warning"
      message={t('states.staleFailed')}
      className={className}
      action={{
        label: t('common.retry'),
        pending: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
