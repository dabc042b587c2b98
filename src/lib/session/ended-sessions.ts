import { focusManager, onlineManager } from '@tanstack/react-query';

import { reportCrash } from '@/device/crash-reports';
import { keyValue } from '@/device/key-value';
import { api } from '@/lib/api';

/** Outside every account's keys, so that it outlasts the wipe. A session's id can only end it. */
const PREFIX = 'ended-session/';

async function tellServer(sessionId: string): Promise<void> {
  await api('POST /auth/sign-out', { body: { sessionId } }).then(
    () => keyValue.removeItem(PREFIX + sessionId).catch(reportCrash),
    // It stays noted for the next try.
    () => {},
  );
}

/** Has the server revoke a sign-in's tokens, now or when it can next be reached. */
export async function endSession(sessionId: string): Promise<void> {
  await keyValue.setItem(PREFIX + sessionId, '').catch(reportCrash);
  void tellServer(sessionId);
}

async function tellServerOfAll(): Promise<void> {
  const keys = await keyValue.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(PREFIX))
      .map(key => tellServer(key.slice(PREFIX.length))),
  );
}

/** Tries again at start, and whenever the network or the app comes back. */
export function startEndingSessions(): () => void {
  function retryIf(isBack: boolean): void {
    if (isBack) {
      tellServerOfAll().catch(reportCrash);
    }
  }
  retryIf(true);
  const stops = [
    onlineManager.subscribe(retryIf),
    focusManager.subscribe(retryIf),
  ];
  return () => stops.forEach(stop => stop());
}
