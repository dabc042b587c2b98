import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import type { SyncOutcome } from '@/lib/drafts/account-drafts';

type NoDraftsProps = { lastSync: SyncOutcome | undefined; onRetry: () => void };

/** An empty device says nothing of the account, until the server has been heard. */
export function NoDrafts({ lastSync, onRetry }: NoDraftsProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!lastSync) {
    return <Skeleton className="h-32 rounded-card" />;
  }
  return lastSync === 'failed' ? (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('drafts.unreached.title')}
      hint={t('drafts.unreached.hint')}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  ) : (
    <EmptyState
      icon={PencilLine}
      title={t('drafts.empty.title')}
      hint={t('drafts.empty.hint')}
      action={{
        label: t('common.screens.ask'),
        onPress: () => navigate('Ask'),
      }}
    />
  );
}
