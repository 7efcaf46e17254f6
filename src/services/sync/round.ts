import type { Database } from '@/data/database';
import { listWaiting, markEverything, unmark } from '@/data/outbox';
import type { Sql } from '@/data/sql';
import { findSyncState, syncStateTable, type SyncState } from '@/data/syncState';
import {
  blobBytes,
  MAX_BATCH_RECORDS,
  MAX_BLOB_BYTES,
  RelayRefusal,
  takeBatch,
} from '@/domain/sync/relayProtocol';
import type { Services } from '../services';
import { RECORD_FORMAT } from './blob';
import type { SyncKeys } from './keys';
import { mergePulled } from './mergePulled';
import type { Relay } from './relayClient';
import { openRecord, sealRecord } from './sealing';

const MAX_TRIES = 5;

/** How many records are encrypted or decrypted before the screen gets a turn. */
const CRYPTO_BATCH = 50;

export interface Round {
  db: Database;
  services: Services;
  relay: Relay;
  keys: SyncKeys;
  deviceId: string;
  /** Called after a page that held records was stored. */
  onPulled: () => void;
}

/** Pulls every page, then pushes all that waits. It can be cut off anywhere and lose nothing. */
export async function runRound(round: Round): Promise<void> {
  const { recordFormat } = await round.db.read((sql) => currentState(sql, round));
  if (recordFormat !== RECORD_FORMAT)
    await commit(round, { cursor: null, recordFormat: RECORD_FORMAT });

  for (let tries = 1; ; tries++) {
    try {
      await pushAll(round, await pullAll(round));
      return await commit(round, { lastSyncedAt: round.services.clock.now() });
    } catch (error) {
      const reason = error instanceof RelayRefusal && tries < MAX_TRIES ? error.reason : null;
      // The relay was wiped or restored from a backup, so it may lack anything.
      if (reason === 'unknownCursor') await commit(round, { cursor: null }, markEverything);
      else if (reason !== 'staleCursor') throw error;
    }
  }
}

/** Returns the cursor that it reached, which is null if the group does not exist yet. */
async function pullAll(round: Round): Promise<string | null> {
  const { db, services, relay, keys, deviceId } = round;
  let { cursor } = await db.read((sql) => currentState(sql, round));
  for (;;) {
    const page = await relay.pull(keys.token, cursor);
    if (page.cursor === cursor) return cursor;
    const opened = await mapYielding(page.records, services, (sealed) => openRecord(sealed, keys));
    const pulled = opened.filter((record) => record !== null);
    cursor = page.cursor;
    await commit(round, { cursor }, (sql) => mergePulled(sql, pulled, deviceId, services));
    if (pulled.length > 0) round.onPulled();
    if (!page.hasMore) return cursor;
  }
}

async function pushAll(round: Round, pulledUpTo: string | null): Promise<void> {
  const { db, services, relay, keys, deviceId } = round;
  let cursor = pulledUpTo;
  for (;;) {
    const waiting = await db.read(async (sql) => {
      await currentState(sql, round);
      return listWaiting(sql, MAX_BATCH_RECORDS);
    });
    // The first push creates the group, so it is made even with nothing to send.
    if (waiting.length === 0 && cursor !== null) return;
    const sealed = await mapYielding(waiting, services, (item) => ({
      item,
      ...sealRecord({ ...item, writer: deviceId }, keys, services.randomBytes),
    }));
    // Only the order of some thousands of open tasks can be too large. It stays on this device.
    const tooLarge = sealed.filter((record) => blobBytes(record) > MAX_BLOB_BYTES);
    const batch = takeBatch(sealed.filter((record) => !tooLarge.includes(record)));
    const records = batch.map(({ id, blob }) => ({ id, blob }));
    ({ cursor } = await relay.push(keys.token, { cursor, records }));
    const dealtWith = [...batch, ...tooLarge].map(({ item }) => item);
    await commit(round, { cursor }, (sql) => unmark(sql, dealtWith));
  }
}

/** Stores progress, and the work that it stands for, in one transaction. */
function commit(
  round: Round,
  progress: Partial<SyncState>,
  work?: (sql: Sql) => Promise<void>,
): Promise<void> {
  return round.db.write(async (sql) => {
    await syncStateTable.save(sql, [{ ...(await currentState(sql, round)), ...progress }]);
    await work?.(sql);
  });
}

async function currentState(sql: Sql, { deviceId }: Round): Promise<SyncState> {
  const state = await findSyncState(sql);
  if (state?.id !== deviceId) throw new Error('The device has left this sync.');
  return state;
}

async function mapYielding<T, Result>(
  items: T[],
  { yieldToScreen }: Services,
  convert: (item: T) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item));
    if (results.length % CRYPTO_BATCH === 0) await yieldToScreen();
  }
  return results;
}
