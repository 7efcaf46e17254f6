import { randomUUID } from 'node:crypto';
import {
  blobBytes,
  MAX_BLOB_BYTES,
  RelayRefusal,
  takeBatch,
  type Page,
  type Push,
  type SealedRecord,
} from '../src/domain/sync/relayProtocol';
import type { Instant } from '../src/domain/time/time';
import { limitRate, type RelayContext } from './rates';
import type { Group, RecordStore, Usage } from './store';

const MAX_GROUP_RECORDS = 200_000;
const MAX_GROUP_BYTES = 256 * 1024 * 1024;

/**
 * A device's cursor names a push, so the newest are kept: about a month of daily typing. An older
 * one is kept while it holds a record, since a page can end there.
 */
const KEPT_PUSHES = 10_000;
const PUSHES_BETWEEN_PRUNES = 1000;

export async function pull(
  { store: { records }, now }: RelayContext,
  groupId: string,
  cursor: string | null,
): Promise<Page> {
  const group = await records.findGroup(groupId);
  const today = utcDayOf(now());
  if (group && group.lastUsedOn !== today) await records.markUsed(groupId, today);
  // Most pulls are from a device that has everything.
  if (cursor === group?.pushId) return { records: [], cursor, hasMore: false };

  const afterNumber = await numberOf(records, groupId, cursor);
  if (!group) return { records: [], cursor: null, hasMore: false };

  const found = await records.listRecords(group, afterNumber);
  const fitting = takeBatch(found);
  // A cursor names a push, so a page ends where one does. No push is larger than a page.
  const firstLeftOut = found[fitting.length];
  const page = fitting.filter((record) => record.pushId !== firstLeftOut?.pushId);
  return {
    records: page.map(({ id, blob }) => ({ id, blob })),
    cursor: firstLeftOut ? (page.at(-1)?.pushId ?? cursor) : group.pushId,
    hasMore: firstLeftOut !== undefined,
  };
}

/** Takes a push only from a device that has seen all before it, so every merge is made on a device. */
export async function push(
  context: RelayContext,
  groupId: string,
  address: string,
  batch: Push,
): Promise<{ cursor: string }> {
  const { records } = context.store;
  const fits = takeBatch(batch.records).length === batch.records.length;
  if (!fits || batch.records.some((record) => blobBytes(record) > MAX_BLOB_BYTES))
    throw new RelayRefusal('tooLarge');

  const group = await records.findGroup(groupId);
  if (batch.cursor !== (group?.pushId ?? null)) {
    await numberOf(records, groupId, batch.cursor);
    throw new RelayRefusal('staleCursor');
  }
  if (!group) await limitRate(context, 'groupsByAddress', address);

  const current = group ?? { id: groupId, pushNumber: 0, recordCount: 0, byteCount: 0 };
  const next = await afterPush(context, current, batch.records);
  if (growsPastCap(current, next)) throw new RelayRefusal('groupFull');
  if (!(await records.commitPush(batch.cursor, next, batch.records)))
    throw new RelayRefusal('staleCursor');
  if (next.pushNumber % PUSHES_BETWEEN_PRUNES === 0)
    await records.prunePushes(groupId, next.pushNumber - KEPT_PUSHES);
  return { cursor: next.pushId };
}

async function afterPush(
  { store: { records }, now }: RelayContext,
  group: Omit<Group, 'pushId' | 'lastUsedOn'>,
  pushed: SealedRecord[],
): Promise<Group> {
  const replaced = await records.measure(
    group.id,
    pushed.map((record) => record.id),
  );
  const pushedBytes = pushed.reduce((sum, record) => sum + blobBytes(record), 0);
  return {
    id: group.id,
    pushId: randomUUID(),
    pushNumber: group.pushNumber + 1,
    recordCount: group.recordCount + pushed.length - replaced.recordCount,
    byteCount: group.byteCount + pushedBytes - replaced.byteCount,
    lastUsedOn: utcDayOf(now()),
  };
}

function growsPastCap(current: Usage, next: Usage): boolean {
  return (
    next.recordCount > Math.max(MAX_GROUP_RECORDS, current.recordCount) ||
    next.byteCount > Math.max(MAX_GROUP_BYTES, current.byteCount)
  );
}

async function numberOf(
  records: RecordStore,
  groupId: string,
  cursor: string | null,
): Promise<number> {
  const pushNumber = cursor === null ? 0 : await records.findPushNumber(groupId, cursor);
  if (pushNumber === undefined) throw new RelayRefusal('unknownCursor');
  return pushNumber;
}

function utcDayOf(instant: Instant): string {
  return new Date(instant).toISOString().slice(0, 10);
}
