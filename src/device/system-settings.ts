import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings. False where that cannot be done. */
export function openSystemSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
