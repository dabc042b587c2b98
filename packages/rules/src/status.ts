import type { SubmittedStatus } from './vocabulary';

export type Standing = { status: SubmittedStatus; bestAnswerId: string | null };

/** A pick that is no longer public is dropped, so restoring it never pins it again. */
export function deriveStanding(
  publicAnswerIds: readonly string[],
  pickedAnswerId: string | null,
): Standing {
  if (pickedAnswerId !== null && publicAnswerIds.includes(pickedAnswerId)) {
    return { status: 'resolved', bestAnswerId: pickedAnswerId };
  }
  return {
    status: publicAnswerIds.length > 0 ? 'replied' : 'awaiting',
    bestAnswerId: null,
  };
}
