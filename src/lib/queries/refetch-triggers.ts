import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchNetwork } from '@/device/network';
import { i18n } from '@/lib/i18n/i18n';
import { refreshMe } from '@/lib/session';

import { currentQueryClient } from './query-client';

/** Keeps what is shown up with the network, the foreground and the language. */
export function startRefetchTriggers(): () => void {
  onlineManager.setEventListener(watchNetwork);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription?.remove();
  });

  const refreshMeIf = (isBack: boolean): void => {
    if (isBack) {
      void refreshMe();
    }
  };
  const stops = [
    onlineManager.subscribe(refreshMeIf),
    focusManager.subscribe(refreshMeIf),
  ];

  // Notices and articles come in the reader's language.
  const refetchAll = (): Promise<void> =>
    currentQueryClient().invalidateQueries();
  i18n.on('languageChanged', refetchAll);

  return () => {
    i18n.off('languageChanged', refetchAll);
    stops.forEach(stop => stop());
  };
}
