import { Linking } from 'react-native';

import { copyText } from './clipboard';

export type NumberToReach = { dial: string; action: 'call' | 'sms' };
export type ReachOutcome = 'opened' | 'copied';

/** Opens the dialler or the message app, or copies the number where there is none. */
export async function reachNumber({
  dial,
  action,
}: NumberToReach): Promise<ReachOutcome> {
  const url = `${action === 'call' ? 'tel' : 'sms'}:${dial}`;
  if (await Linking.canOpenURL(url).catch(() => false)) {
    try {
      await Linking.openURL(url);
      return 'opened';
    } catch {
      // The number is still wanted, so it is copied below.
    }
  }
  await copyText(dial);
  return 'copied';
}
