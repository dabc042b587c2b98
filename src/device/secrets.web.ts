import { createStore, del, get, set } from 'idb-keyval';

const NAME = 'hk-life-q-session';

// Unlike localStorage, IndexedDB shows a tab what the lock's last holder wrote.
const store = createStore(NAME, 'secrets');
const otherTabs = new BroadcastChannel(NAME);

export async function readSecret(): Promise<string | null> {
  return (await get<string>(NAME, store)) ?? null;
}

export async function writeSecret(text: string): Promise<void> {
  await set(NAME, text, store);
  otherTabs.postMessage(null);
}

export async function clearSecret(): Promise<void> {
  await del(NAME, store);
  otherTabs.postMessage(null);
}

export async function withSecretLock<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  // Browsers offer locks only on HTTPS and loopback.
  return window.isSecureContext ? navigator.locks.request(NAME, work) : work();
}

export function onSecretChanged(listener: () => void): () => void {
  const notify = (): void => listener();
  otherTabs.addEventListener('message', notify);
  return () => otherTabs.removeEventListener('message', notify);
}
