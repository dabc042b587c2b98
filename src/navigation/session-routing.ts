import type { InitialState } from '@react-navigation/native';

import { navigationRef } from '@/lib/navigation/navigation-ref';
import { useSessionStore } from '@/stores/session-store';

const HOME: InitialState = { routes: [{ name: 'Tabs' }] };

/** After an account has left, the app starts at Home and not at the link that opened it. */
export function useStartingState(): InitialState | undefined {
  return useSessionStore(state => (state.departures > 0 ? HOME : undefined));
}

/** Sign-in covers the open screens, which stay mounted with whatever was typed in them. */
export function showSignInIfLapsed(): void {
  if (
    useSessionStore.getState().lapse &&
    navigationRef.isReady() &&
    navigationRef.getCurrentRoute()?.name !== 'SignIn'
  ) {
    navigationRef.navigate('SignIn');
  }
}

useSessionStore.subscribe((state, before) => {
  if (state.lapse !== before.lapse) {
    showSignInIfLapsed();
  }
});
