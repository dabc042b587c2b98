import { lazy, Suspense, useEffect } from 'react';

import { useSafetyStore } from '@/stores/safety-store';

const SafetySheet = lazy(async () => ({
  default: (await import('./SafetySheet')).SafetySheet,
}));

export function SafetyOutlet() {
  const { target, isOpen } = useSafetyStore();
  useEffect(
    () => () => useSafetyStore.setState({ target: undefined, isOpen: false }),
    [],
  );
  return (
    target && (
      <Suspense>
        <SafetySheet
          target={target}
          open={isOpen}
          onClose={() => useSafetyStore.setState({ isOpen: false })}
        />
      </Suspense>
    )
  );
}
