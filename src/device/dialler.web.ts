import { copyText } from './clipboard';
import type { NumberToReach, ReachOutcome } from './dialler';

const PHONE_BROWSER = /iPhone|Android.+Mobile/;

export async function reachNumber({
  dial,
  action,
}: NumberToReach): Promise<ReachOutcome> {
  if (PHONE_BROWSER.test(navigator.userAgent)) {
    window.location.assign(`${action === 'call' ? 'tel' : 'sms'}:${dial}`);
    return 'opened';
  }
  await copyText(dial);
  return 'copied';
}
