import type { Instant } from '../time/time';

/** What everything in the archive has, so that two copies of it can be merged. */
export interface StoredRecord {
  id: string;
  updatedAt: Instant;
}

/** An edit is always dated after the version that it replaces, even on a slow clock. */
export function nextUpdatedAt(previous: Instant, now: Instant): Instant {
  return Math.max(now, previous + 1);
}

export function editRecord<T extends StoredRecord>(
  record: T,
  changes: Partial<T>,
  now: Instant,
): T {
  return { ...record, ...changes, updatedAt: nextUpdatedAt(record.updatedAt, now) };
}

export function mapById<T extends StoredRecord>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
