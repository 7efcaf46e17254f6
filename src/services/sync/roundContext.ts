import type { Database, Work } from '@/data/database';
import type { Sql } from '@/data/sql';
import { findSyncState, syncStateTable, type SyncState } from '@/data/syncState';
import type { Clock } from '../device/clock';
import type { RandomBytes } from './blob';
import type { SyncKeys } from './keys';
import type { Relay } from './relayClient';

/** What one round of pulling and pushing works with. */
export interface Round {
  db: Database;
  clock: Clock;
  relay: Relay;
  keys: SyncKeys;
  deviceId: string;
  randomBytes: RandomBytes;
  yieldToScreen: () => Promise<void>;
  /** Called after each page that held records has been stored. */
  onPage: (page: { hasMore: boolean }) => Promise<void>;
}

/** Stores progress, and the work that it stands for, in one transaction. */
export function commitProgress(
  round: Round,
  progress: Partial<SyncState>,
  work?: Work<void>,
): Promise<void> {
  return round.db.write(async (sql) => {
    await syncStateTable.save(sql, [{ ...(await currentState(sql, round)), ...progress }]);
    await work?.(sql);
  });
}

export function readProgress(round: Round): Promise<SyncState> {
  return round.db.read((sql) => currentState(sql, round));
}

/** Throws once the user has left this sync, which ends the round. */
async function currentState(sql: Sql, { deviceId }: Round): Promise<SyncState> {
  const state = await findSyncState(sql);
  if (state?.id !== deviceId) throw new Error('The device has left this sync.');
  return state;
}
