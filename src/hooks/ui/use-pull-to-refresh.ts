import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from '@/lib/theme/theme';

type Pullable = { isPaused: boolean; refetch: () => Promise<unknown> };

/** Props for a `RefreshControl`, which then spins for a pull alone and not for every refetch. */
export function usePullToRefresh({
  isPaused,
  refetch,
}: Pullable): RefreshControlProps {
  const colors = useColors();
  const [isPulled, setIsPulled] = useState(false);
  return {
    refreshing: isPulled && !isPaused,
    onRefresh: () => {
      setIsPulled(true);
      void refetch().finally(() => setIsPulled(false));
    },
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
  };
}
