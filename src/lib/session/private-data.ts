import { reportCrash } from '@/device/crash-reports';
import { wipeKeptFiles } from '@/device/lasting-files';
import { clearNotifications } from '@/device/notifications';
import { stopPlaying } from '@/device/player';
import { wipePrivateMedia } from '@/device/private-media';

import { wipeAccountStorage } from './account-storage';

export type SignOutPart = {
  /** Whether signing out would lose words that the server has not got. */
  hasUnsyncedWork?: (accountId: string) => boolean | Promise<boolean>;
  /** Forgets whatever is neither under an account key nor a kept file. */
  wipe?: (accountId: string) => void | Promise<void>;
};

const parts = new Map<string, SignOutPart>();

/** Call it as a module loads, from one that is loaded at start. */
export function joinSignOut(feature: string, part: SignOutPart): void {
  parts.set(feature, part);
}

export async function hasUnsyncedWork(accountId: string): Promise<boolean> {
  const answers = await Promise.allSettled(
    [...parts.values()].map(async part => part.hasUnsyncedWork?.(accountId)),
  );
  // A feature that cannot tell earns the warning too.
  return answers.some(answer => answer.status === 'rejected' || answer.value);
}

/** One step that fails must not spare the others. */
async function runAll(steps: Promise<void>[]): Promise<void> {
  await Promise.all(steps.map(step => step.catch(reportCrash)));
}

/** What goes whenever an account leaves the screen. Its drafts stay, locked to it. */
export function clearTraces(): Promise<void> {
  return runAll([stopPlaying(), clearNotifications(), wipePrivateMedia()]);
}

export function wipeAccount(accountId: string): Promise<void> {
  return runAll([
    wipeAccountStorage(accountId),
    wipeKeptFiles(accountId),
    ...[...parts.values()].map(async part => part.wipe?.(accountId)),
  ]);
}
