// Tasks and notes carry a version vector. It tells a later version of a record, which may simply
// replace it, from one that was edited apart, whose text must not be lost.

import type { Instant } from '../time/time';
import { editRecord, type StoredRecord } from './record';

/** How often each install has edited a record. */
export type EditCounts = Record<string, number>;

export interface CountedRecord extends StoredRecord {
  /** Null for a record that has not been edited since format 1, which had no counts. */
  edits: EditCounts | null;
}

/** Who makes an edit, and when. */
export interface Stamp {
  installId: string;
  now: Instant;
}

export function isCounted(record: StoredRecord): record is CountedRecord {
  return 'edits' in record;
}

export function firstVersion({ installId, now }: Stamp): Omit<CountedRecord, 'id'> {
  return { edits: { [installId]: 1 }, updatedAt: now };
}

export function editCounted<T extends CountedRecord>(
  record: T,
  changes: Partial<T>,
  { installId, now }: Stamp,
): T {
  const counts = countsOf(record);
  const edits = { ...counts, [installId]: (counts[installId] ?? 0) + 1 };
  return { ...editRecord(record, changes, now), edits };
}

/** Whether `a` has every edit that `b` has, and more. */
export function descendsFrom(a: CountedRecord, b: CountedRecord): boolean {
  return hasEditsOf(a, b) && !hasEditsOf(b, a);
}

export function highestCounts(a: CountedRecord, b: CountedRecord): EditCounts {
  const [countsA, countsB] = [countsOf(a), countsOf(b)];
  const installIds = Object.keys({ ...countsA, ...countsB }).sort();
  return Object.fromEntries(
    installIds.map((id) => [id, Math.max(countsA[id] ?? 0, countsB[id] ?? 0)]),
  );
}

function hasEditsOf(a: CountedRecord, b: CountedRecord): boolean {
  const counts = countsOf(a);
  return Object.entries(countsOf(b)).every(([id, count]) => (counts[id] ?? 0) >= count);
}

function countsOf({ edits, updatedAt }: CountedRecord): EditCounts {
  return edits ?? { legacy: updatedAt };
}
