import type { InitialState } from '@react-navigation/native';

import { navigationRef } from '@/lib/navigation/navigation-ref';
import { deferUntilSignedIn } from '@/lib/session/after-sign-in';
import { useSessionStore } from '@/stores/session-store';

const HOME: InitialState = { routes: [{ name: 'Tabs' }] };
const WELCOME: InitialState = {
  routes: [{ name: 'Tabs' }, { name: 'Welcome' }],
};

/** After an account has left, the app starts at Home and not at the link that opened it. */
export function useStartingState(): InitialState | undefined {
  return useSessionStore(({ departures, me }) => {
    const start = me?.needsWelcome ? WELCOME : HOME;
    return departures > 0 ? start : undefined;
  });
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
  if (state.departures !== before.departures) {
    // What one account was about to do is never done as the next.
    deferUntilSignedIn();
  }
  if (state.lapse !== before.lapse) {
    showSignInIfLapsed();
  }
});
