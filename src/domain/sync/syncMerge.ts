import { rescueText, type Note } from '../note/note';
import type { StoredRecord } from '../record/record';
import type { Instant } from '../time/time';

/** Positive if `a` wins, and zero only for the same version. Ties break alike on every device. */
export function compareVersions(a: StoredRecord, b: StoredRecord): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt - b.updatedAt;
  const [textA, textB] = [canonicalText(a), canonicalText(b)];
  return Number(textA > textB) - Number(textA < textB);
}

/** The notes to store when another device's version meets an edit that has not been sent. */
export function resolveNoteConflict(
  unsent: Note,
  incoming: Note,
  newId: () => string,
  now: Instant,
): Note[] {
  const [winner, loser] =
    compareVersions(unsent, incoming) > 0 ? [unsent, incoming] : [incoming, unsent];
  const editMeetsDeletion = winner === incoming && incoming.body === '' && unsent.body !== '';
  if (editMeetsDeletion) return [{ ...unsent, updatedAt: incoming.updatedAt + 1 }];
  return [winner, ...rescueText(loser, winner, newId, now)];
}

function canonicalText(record: StoredRecord): string {
  return JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));
}
