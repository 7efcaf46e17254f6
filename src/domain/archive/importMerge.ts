// An import merges by id and never erases, and a second import of the same files changes nothing.

import { nextUpdatedAt, type StoredRecord } from '../record/record';
import type { Instant } from '../time/time';
import { isSameTimer, MAX_SAVED_TIMERS, type SavedTimer } from '../countdown/timer';

/** What to store for an imported record, or null if what is here stands. */
export function mergeImported<T extends StoredRecord>(
  incoming: T,
  local: T | undefined,
  isDeleted: (record: T) => boolean,
  now: Instant,
): T | null {
  if (!local) return incoming;
  if (isDeleted(incoming)) return null;
  // As a new edit, or sync would delete it again.
  if (isDeleted(local))
    return {
      ...incoming,
      updatedAt: nextUpdatedAt(Math.max(local.updatedAt, incoming.updatedAt), now),
    };
  return incoming.updatedAt > local.updatedAt ? incoming : null;
}

/** Takes the most recently used timers while there is room. A twin of a kept timer needs none. */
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
