import type { Database } from '@/data/database';
import { queueEverything } from '@/data/syncedTypes';
import { clearSyncState, syncStateTable, type SyncState } from '@/data/syncState';
import { deriveSyncKeys, type SyncKeys } from './keys';
import { RECORD_FORMAT } from './sealing';
import type { SecretStore } from './secretStore';

interface Device {
  secretStore: SecretStore;
  newId: () => string;
}

/** Leaves any earlier sync, and queues all that this device has for the new one. */
export async function joinGroup(
  db: Database,
  { secretStore, newId }: Device,
  secret: Uint8Array,
): Promise<void> {
  const { groupId } = deriveSyncKeys(secret);
  await db.write(async (sql) => {
    await clearSyncState(sql);
    await syncStateTable.save(sql, [
      {
        id: newId(),
        groupId,
        recordFormat: RECORD_FORMAT,
        newestFormatSeen: RECORD_FORMAT,
        cursor: null,
        lastSyncedAt: null,
      },
    ]);
    await queueEverything(sql);
    // Last and inside the transaction, so that a refusal by the secure store changes nothing.
    await secretStore.write(secret);
  });
}

export async function leaveGroup(db: Database, { secretStore }: Device): Promise<void> {
  await db.write(clearSyncState);
  await secretStore.clear();
}

/** Null when the secure store has no secret for this group, as on a phone restored from a backup. */
export async function findKeys(
  { groupId }: SyncState,
  { secretStore }: Device,
): Promise<SyncKeys | null> {
  const secret = await secretStore.read();
  const keys = secret && deriveSyncKeys(secret);
  return keys?.groupId === groupId ? keys : null;
}
