import type { Instant } from '@/domain/time/time';
import type { Sql } from './sql';
import { defineTable } from './table';

export interface SyncState {
  /** This device's id in its group. It is new each time the device joins one. */
  id: string;
  groupId: string;
  /** The format of sync records that the app knew when it read up to `cursor`. */
  recordFormat: number;
  /** The newest format that another device has sent, which this app may be too old to read. */
  newestFormatSeen: number;
  cursor: string | null;
  lastSyncedAt: Instant | null;
}

export const syncStateTable = defineTable<SyncState>({
  name: 'syncState',
  columns: ['id', 'groupId', 'recordFormat', 'newestFormatSeen', 'cursor', 'lastSyncedAt'],
});

/** Null while sync is off. */
export async function findSyncState(sql: Sql): Promise<SyncState | null> {
  const [state] = await syncStateTable.select(sql, '');
  return state ?? null;
}

export async function clearSyncState(sql: Sql): Promise<void> {
  await sql.execAsync('DELETE FROM syncState; DELETE FROM outbox;');
}
