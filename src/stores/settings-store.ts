import {
  chooseLanguage,
  type Language,
  type NoticeType,
} from '@hk-life-q/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { keyValue } from '@/device/key-value';
import { deviceLanguageTags } from '@/device/locale';
import type { Accent } from '@/lib/theme/palette';

type Settings = {
  /** Null follows the device. */
  language: Language | null;
  accent: Accent;
  /** Kinds of notice that raise no system notification. The inbox gets them all. */
  mutedNotices: NoticeType[];
  /** Whether the offer to turn notifications on was answered, either way. */
  pushOffered: boolean;
};

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      language: null,
      accent: 'banyan',
      mutedNotices: [],
      pushOffered: false,
    }),
    {
      name: 'settings',
      storage: createJSONStorage(() => keyValue),
      skipHydration: true,
    },
  ),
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
