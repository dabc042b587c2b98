let waiting: (() => void) | undefined;

/** Remembers what the person was about to do. With nothing, forgets it. */
export function deferUntilSignedIn(action?: () => void): void {
  waiting = action;
}

export function runDeferredAction(): void {
  const action = waiting;
  waiting = undefined;
  action?.();
}
