import { listEntries, markNoRoom, removeEntries, type OutboxEntry } from '@/data/outbox';
import { SYNCED, SYNCED_TYPES, type SyncedType } from '@/data/syncedTypes';
import { mapById } from '@/domain/record/record';
import {
  blobBytes,
  MAX_BATCH_RECORDS,
  MAX_BLOB_BYTES,
  RelayRefusal,
  takeBatch,
  type SealedRecord,
} from '@/domain/sync/relayProtocol';
import { mapInSlices } from '../device/slices';
import { commitProgress, readProgress, type Round } from './roundContext';
import { sealRecord } from './sealing';

/** How many records one round may offer singly to a full group. */
const SINGLE_TRIES = 50;

export interface PushResult {
  isRelayFull: boolean;
}

type Outgoing = SealedRecord & { entry: OutboxEntry };

/** Goes through the outbox once. What is edited meanwhile waits for the next round. */
export async function pushAll(round: Round): Promise<PushResult> {
  // The first push creates the group, so it is made even with nothing to send.
  if ((await readProgress(round)).cursor === null) await push(round, []);
  let isRelayFull = false;
  let singleTriesLeft = SINGLE_TRIES;

  /**
   * A full relay refuses new records, but takes edits and deletions. The app cannot tell which is
   * which, so it sends each alone.
   */
  async function pushSingly(batch: Outgoing[]): Promise<void> {
    for (const outgoing of batch
      .filter(({ entry }) => !entry.foundNoRoom)
      .slice(0, singleTriesLeft)) {
      singleTriesLeft -= 1;
      if (!(await push(round, [outgoing])))
        await round.db.write((sql) => markNoRoom(sql, outgoing.entry));
    }
  }

  for (const type of SYNCED_TYPES) {
    await forEachBatch(round, type, async (batch) => {
      isRelayFull ||= !(await push(round, batch));
      if (isRelayFull) await pushSingly(batch);
    });
  }
  return { isRelayFull };
}

async function forEachBatch(
  round: Round,
  type: SyncedType,
  send: (batch: Outgoing[]) => Promise<void>,
): Promise<void> {
  const { db } = round;
  let entries: OutboxEntry[] = [];
  do {
    const afterId = entries.at(-1)?.id ?? '';
    entries = await db.read((sql) => listEntries(sql, type, afterId, MAX_BATCH_RECORDS));
    const sealed = await seal(round, type, entries);

    // Only the order of some thousands of open tasks can be too large. It stays on this device.
    const tooLarge = sealed.filter((outgoing) => blobBytes(outgoing) > MAX_BLOB_BYTES);
    if (tooLarge.length > 0)
      await db.write((sql) =>
        removeEntries(
          sql,
          tooLarge.map(({ entry }) => entry),
        ),
      );
    const unsent = sealed.filter((outgoing) => !tooLarge.includes(outgoing));
    while (unsent.length > 0) await send(unsent.splice(0, takeBatch(unsent).length));
  } while (entries.length === MAX_BATCH_RECORDS);
}

async function seal(round: Round, type: SyncedType, entries: OutboxEntry[]): Promise<Outgoing[]> {
  if (entries.length === 0) return [];
  const { db, keys, randomBytes, yieldToScreen } = round;
  const records = await db.read((sql) =>
    SYNCED[type].table.findByIds(
      sql,
      entries.map(({ id }) => id),
    ),
  );
  const byId = mapById(records);
  const sealed = await mapInSlices(
    entries,
    (entry) => {
      const record = byId.get(entry.id);
      return record ? [{ entry, ...sealRecord({ type, record }, keys, randomBytes) }] : [];
    },
    yieldToScreen,
  );
  return sealed.flat();
}

/** False if the group has no room for the batch. */
async function push(round: Round, batch: Outgoing[]): Promise<boolean> {
  const { cursor } = await readProgress(round);
  try {
    const records = batch.map(({ id, blob }) => ({ id, blob }));
    const reply = await round.relay.push(round.keys.token, { cursor, records });
    await commitProgress(round, { cursor: reply.cursor }, (sql) =>
      removeEntries(
        sql,
        batch.map(({ entry }) => entry),
      ),
    );
    return true;
  } catch (error) {
    if (error instanceof RelayRefusal && error.reason === 'groupFull') return false;
    throw error;
  }
}
