import { navigationRef } from '@/lib/navigation/navigation-ref';
import { deferUntilSignedIn } from '@/lib/session/after-sign-in';
import { useSessionStore } from '@/stores/session-store';

type RequireSignIn = (action?: () => void) => void;

const requireSignIn: RequireSignIn = action => {
  const { me, lapse } = useSessionStore.getState();
  if (me && !lapse && !me.needsWelcome) {
    return action?.();
  }
  deferUntilSignedIn(action);
  navigationRef.navigate(me && !lapse ? 'Welcome' : 'SignIn');
};

/**
 * Gives a function that runs an action now, or else back on this screen once the
 * person has signed in, chosen a name and accepted the terms.
 */
export function useRequireSignIn(): RequireSignIn {
  return requireSignIn;
}
