import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { ApiError, describeError } from '@/lib/api';

import { LoadingState } from './LoadingState';
import { isGone, type ShownQuery } from './query-state';

export type NoDataLook = {
  /** In place of three cards. */
  skeleton?: ReactNode;
  /** In place of the usual words for a 403 or 404. */
  gone?: EmptyStateProps;
  /** For one section of a screen: a failure takes a banner, not the page. */
  compact?: boolean;
};

type NoDataStateProps = NoDataLook & { query: ShownQuery };

/** Why a query has nothing to show, and what to do about it. */
export function NoDataState({
  query,
  skeleton,
  gone,
  compact = false,
}: NoDataStateProps) {
  const { t } = useTranslation();
  const { error, isPaused, isFetching, refetch } = query;

  if (isGone(error)) {
    const usual = { title: t('states.goneTitle'), hint: describeError(error) };
    return <EmptyState icon={EyeOff} tone="neutral" {...(gone ?? usual)} />;
  }
  if (!error && !isPaused) {
    return <LoadingState skeleton={skeleton} />;
  }

  const isOffline =
    isPaused || (error instanceof ApiError && error.kind === 'offline');
  const icon = isOffline ? WifiOff : CircleAlert;
  const title = t(isOffline ? 'states.offlineTitle' : 'states.errorTitle');
  const hint = isOffline ? t('states.offlineHint') : describeError(error);
  const action = {
    label: t('common.retry'),
    pending: isFetching,
    onPress: () => refetch(),
  };
  return compact ? (
    <Banner icon={icon} title={title} message={hint} action={action} />
  ) : (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={title}
      hint={hint}
      action={{ ...action, variant: 'secondary' }}
    />
  );
}
