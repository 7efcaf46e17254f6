import type { Database } from '@/data/database';
import { markEverything } from '@/data/outbox';
import { clearSyncState, syncStateTable, type SyncState } from '@/data/syncState';
import type { Services } from '../services';
import { RECORD_FORMAT } from './blob';
import { deriveSyncKeys, type SyncKeys } from './keys';

/** Leaves any earlier sync, and queues all that this device has for the new one. */
export async function joinGroup(
  db: Database,
  { secretStore, newId }: Services,
  secret: Uint8Array,
): Promise<void> {
  const { groupId } = deriveSyncKeys(secret);
  await db.write(async (sql) => {
    await clearSyncState(sql);
    await syncStateTable.save(sql, [
      { id: newId(), groupId, recordFormat: RECORD_FORMAT, cursor: null, lastSyncedAt: null },
    ]);
    await markEverything(sql);
    // Last and inside the transaction, so that if either store refuses, neither has changed.
    await secretStore.write(secret);
  });
}

export async function leaveGroup(db: Database, { secretStore }: Services): Promise<void> {
  await db.write(clearSyncState);
  await secretStore.clear();
}

/** Null when the secure store has no secret for this group, as on a phone restored from a backup. */
export async function findKeys(
  { groupId }: SyncState,
  { secretStore }: Services,
): Promise<SyncKeys | null> {
  const secret = await secretStore.read();
  const keys = secret && deriveSyncKeys(secret);
  return keys?.groupId === groupId ? keys : null;
}
