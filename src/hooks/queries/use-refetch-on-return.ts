import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useLatest } from '@/hooks/use-latest';

type Refetchable = {
  isStale: boolean;
  refetch: (options: { cancelRefetch: boolean }) => unknown;
};

/** A covered screen stays mounted, so coming back to it would fetch nothing by itself. */
export function useRefetchOnReturn({ isStale, refetch }: Refetchable): void {
  const navigation = useContext(NavigationContext);
  const refetchIfStale = useLatest(() => {
    if (isStale) {
      refetch({ cancelRefetch: false });
    }
  });
  useEffect(
    () => navigation?.addListener('focus', refetchIfStale),
    [navigation, refetchIfStale],
  );
}
