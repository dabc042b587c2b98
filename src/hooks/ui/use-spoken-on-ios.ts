import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announce } from '@/lib/ui/host';

/** Goes with a live region, which Android and browsers read out and iOS lacks. */
export function useSpokenOnIos(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      announce(message);
    }
  }, [message]);
}
