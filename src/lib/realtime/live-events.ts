import type { ServerEvents } from '@hk-life-q/contract';

import { reportCrash } from '@/device/crash-reports';

type Listener = (payload: never) => void;

const listeners = new Map<keyof ServerEvents, Set<Listener>>();

/** Listens across reconnections, until the returned function is called. */
export function onLiveEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  const named = listeners.get(name) ?? new Set();
  listeners.set(name, named.add(listener));
  return () => named.delete(listener);
}

export function deliverLiveEvent(
  name: keyof ServerEvents,
  payload: unknown,
): void {
  listeners.get(name)?.forEach(listener => {
    try {
      listener(payload as never);
    } catch (error) {
      reportCrash(error);
    }
  });
}
