import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import type { PagedQuery } from '@/hooks/queries/use-paged-query';
import { describeError } from '@/lib/api';

type NextPageFooterProps = { query: PagedQuery<unknown> };

/** Scrolling loads the next page by itself; this is its spinner, and the way on when that fails. */
export function NextPageFooter({ query }: NextPageFooterProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  const hasFailed = query.isFetchNextPageError;
  return (
    <View className="items-center gap-1 pt-3">
      {hasFailed && <FieldError message={describeError(query.error)} />}
      <Button
        variant="ghost"
        size="sm"
        label={t(hasFailed ? 'common.retry' : 'states.more')}
        pending={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}
