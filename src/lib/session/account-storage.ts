import { keyValue } from '@/device/key-value';

/** A screen that saves as it closes must not write behind the wipe. */
const signedOut = new Set<string>();

/** Every key made here is wiped when that account signs out. */
export function accountKey(accountId: string, name: string): string {
  return `account/${accountId}/${name}`;
}

export type AccountStorage = {
  read: <Value>(name: string) => Promise<Value | null>;
  /** Rejects when the device is full. Does nothing once the account has signed out. */
  write: (name: string, value: unknown) => Promise<void>;
  remove: (name: string) => Promise<void>;
  /** The whole names that start with `prefix`. */
  names: (prefix?: string) => Promise<string[]>;
};

/** One account's JSON values on this device. */
export function accountStorage(accountId: string): AccountStorage {
  const keyOf = (name: string): string => accountKey(accountId, name);
  return {
    read: async name =>
      JSON.parse((await keyValue.getItem(keyOf(name))) ?? 'null'),
    write: async (name, value) => {
      if (!signedOut.has(accountId)) {
        await keyValue.setItem(keyOf(name), JSON.stringify(value));
      }
    },
    remove: name => keyValue.removeItem(keyOf(name)),
    names: async (prefix = '') =>
      (await keyValue.getAllKeys())
        .filter(key => key.startsWith(keyOf(prefix)))
        .map(key => key.slice(keyOf('').length)),
  };
}

export function closeAccountStorage(accountId: string): void {
  signedOut.add(accountId);
}

export async function wipeAccountStorage(accountId: string): Promise<void> {
  closeAccountStorage(accountId);
  const names = await accountStorage(accountId).names();
  await keyValue.removeMany(names.map(name => accountKey(accountId, name)));
}

export function reopenAccountStorage(accountId: string): void {
  signedOut.delete(accountId);
}
