import { chooseLanguage, type Language } from '@hk-life-q/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { keyValue } from '@/device/key-value';
import { deviceLanguageTags } from '@/device/locale';
import type { Accent } from '@/lib/theme/palette';

type Settings = {
  /** Null follows the device. */
  language: Language | null;
  accent: Accent;
};

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ language: null, accent: 'banyan' }), {
    name: 'settings',
    storage: createJSONStorage(() => keyValue),
    skipHydration: true,
  }),
);

export function changeSettings(change: Partial<Settings>): void {
  useSettingsStore.setState(change);
}

/** Settings that cannot be read leave the defaults in place. */
export async function restoreSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
}

export function currentLanguage(): Language {
  return (
    useSettingsStore.getState().language ?? chooseLanguage(deviceLanguageTags())
  );
}
