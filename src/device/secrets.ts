import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'hk.lifeq.app.session';

export async function readSecret(): Promise<string | null> {
  const stored = await getGenericPassword({ service: SERVICE });
  return stored ? stored.password : null;
}

export async function writeSecret(text: string): Promise<void> {
  const stored = await setGenericPassword('session', text, {
    service: SERVICE,
    // A refresh may finish just after the screen locks, and must still be stored.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!stored) {
    throw new Error('The keychain refused the sign-in');
  }
}

export async function clearSecret(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

/** Keeps other copies of the app out during `work`. A phone runs only one. Not re-entrant. */
export function withSecretLock<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  return work();
}

/** Tells when another copy of the app changed the secret, which on a phone is never. */
export function onSecretChanged(_listener: () => void): () => void {
  return () => {};
}
