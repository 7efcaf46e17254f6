// Where an import goes beyond the rules in merge.ts.

import { isSameTimer, MAX_SAVED_TIMERS, type SavedTimer } from '../countdown/timer';
import { editCounted, highestCounts, isCounted, type Stamp } from '../record/editCounts';
import { editRecord, type StoredRecord } from '../record/record';

/** Brings back a record that was deleted here, as an edit of both versions, or sync would delete it again. */
export function bringBack<T extends StoredRecord>(deleted: T, imported: T, stamp: Stamp): T {
  const record = { ...imported, updatedAt: Math.max(deleted.updatedAt, imported.updatedAt) };
  if (!isCounted(deleted) || !isCounted(imported)) return editRecord(record, {}, stamp.now);
  return editCounted({ ...record, edits: highestCounts(deleted, imported) }, {}, stamp);
}

/** Takes the most recently used timers while there is room, and skips any equal to a kept one. */
export function fitTimers(
  incoming: SavedTimer[],
  kept: SavedTimer[],
): { taken: SavedTimer[]; leftOut: SavedTimer[] } {
  const held = [...kept];
  const taken: SavedTimer[] = [];
  const leftOut: SavedTimer[] = [];
  for (const timer of [...incoming].sort((a, b) => b.lastUsedAt - a.lastUsedAt)) {
    if (kept.some(({ id }) => id === timer.id)) {
      taken.push(timer);
    } else if (held.some((other) => isSameTimer(other, timer))) {
      continue;
    } else if (held.length < MAX_SAVED_TIMERS) {
      held.push(timer);
      taken.push(timer);
    } else {
      leftOut.push(timer);
    }
  }
  return { taken, leftOut };
}
