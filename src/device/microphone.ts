import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

export type MicrophoneAccess = 'granted' | 'denied' | 'unavailable';

const MICROPHONE =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

/** Shows the system's question the first time; call it when a recording is wanted. */
export async function askForMicrophone(): Promise<MicrophoneAccess> {
  // On Android even a silent request pauses the app, which would end a held press.
  const known = await check(MICROPHONE);
  const access = known === RESULTS.DENIED ? await request(MICROPHONE) : known;
  return access === RESULTS.GRANTED || access === RESULTS.UNAVAILABLE
    ? access
    : 'denied';
}
