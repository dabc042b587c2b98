import { useEffect, useState, type FunctionComponent } from 'react';

import { Spinner } from '@/components/ui/spinner';

import type { Route } from './route-types';

type Loader = Route<never>['load'];
export type LazyScreen = FunctionComponent<object> & {
  prefetch: () => Promise<unknown>;
};

/** Unlike `React.lazy`, it shows a prefetched screen at once and retries a failed load. */
export function lazyScreen(load: Loader): LazyScreen {
  let loaded: FunctionComponent<object> | undefined;

  async function prefetch(): Promise<FunctionComponent<object>> {
    loaded ??= (await load()) as FunctionComponent<object>;
    return loaded;
  }

  function Lazy(props: object) {
    const [Screen, setScreen] = useState(() => loaded);
    useEffect(() => {
      if (Screen) {
        return;
      }
      prefetch().then(
        screen => setScreen(() => screen),
        (error: unknown) =>
          // Thrown while rendering, so that the screen's boundary offers a retry.
          setScreen(() => {
            throw error;
          }),
      );
    }, [Screen]);
    return Screen ? <Screen {...props} /> : <Spinner className="flex-1" />;
  }

  return Object.assign(Lazy, { prefetch });
}
