import { lazy, Suspense, useEffect } from 'react';

import { useSafetyStore } from '@/stores/safety-store';

const SafetySheet = lazy(async () => ({
  default: (await import('./SafetySheet')).SafetySheet,
}));

export function SafetyOutlet() {
  const target = useSafetyStore(state => state.target);
  useEffect(
    () => () => useSafetyStore.setState({ target: undefined, isOpen: false }),
    [],
  );
  return (
    target && (
      <Suspense>
        <SafetySheet target={target} />
      </Suspense>
    )
  );
}
