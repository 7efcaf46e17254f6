// Stores records from the relay or an import, by the rules in domain/archive.

import { bringBack, fitTimers } from '@/domain/archive/importMerge';
import { isSameVersion, looksTheSame, type Merged } from '@/domain/archive/merge';
import type { SavedTimer } from '@/domain/countdown/timer';
import type { Note } from '@/domain/note/note';
import type { Stamp } from '@/domain/record/editCounts';
import { mapById, type StoredRecord } from '@/domain/record/record';
import { matchLiveBlockToTask } from './blocks';
import { addCopies } from './notes';
import { listSavedTimers } from './savedTimers';
import type { Sql } from './sql';
import { SYNCED, type SyncedType } from './syncedTypes';

interface VersionPair {
  incoming: StoredRecord;
  stored: StoredRecord | undefined;
}

export interface ImportCounts {
  /** Records that were added, or changed in a way that the user can see. */
  changed: number;
  /** Notes that were made for text that lost a conflict. */
  copies: number;
  /** The names of the saved timers for which there was no room. */
  timersLeftOut: string[];
}

/** Afterwards, a record waits to be sent exactly if it differs from the relay's. */
export async function mergePulled(
  sql: Sql,
  type: SyncedType,
  records: StoredRecord[],
): Promise<void> {
  const { table } = SYNCED[type];
  const results = (await pairWithStored(sql, type, records)).map((pair) => {
    const { record, copy } = merge(type, pair);
    // A deletion of format 1 still has its text on the relay, and so is sent again without it.
    return {
      record,
      copy,
      isOnRelay: isSameVersion(table.eraseIfDeleted(record), pair.incoming),
    };
  });

  await table.saveFromRelay(sql, recordsOf(results.filter(({ isOnRelay }) => isOnRelay)));
  await table.save(sql, recordsOf(results.filter(({ isOnRelay }) => !isOnRelay)));
  await addCopies(sql, copiesOf(results));
  if (type === 'tasks') await matchLiveBlockToTask(sql);
}

/** An import never deletes, and brings back what was deleted here. */
export async function mergeImported(
  sql: Sql,
  type: SyncedType,
  records: StoredRecord[],
  stamp: Stamp,
): Promise<ImportCounts> {
  const { table } = SYNCED[type];
  const { taken, leftOut } =
    type === 'savedTimers'
      ? fitTimers(records as SavedTimer[], await listSavedTimers(sql))
      : { taken: records, leftOut: [] };
  const pairs = await pairWithStored(
    sql,
    type,
    taken.filter((record) => !table.isDeleted(record)),
  );
  const results = pairs.map(({ incoming, stored }) => {
    if (stored && table.isDeleted(stored))
      return { stored, record: bringBack(stored, incoming, stamp) };
    return { stored, ...merge(type, { incoming, stored }) };
  });

  const changes = results.filter(({ stored, record }) => !stored || !isSameVersion(stored, record));
  await table.save(sql, recordsOf(changes));
  const copies = await addCopies(sql, copiesOf(results));
  if (type === 'tasks') await matchLiveBlockToTask(sql);
  return {
    changed: changes.filter(({ stored, record }) => !stored || !looksTheSame(stored, record))
      .length,
    copies,
    timersLeftOut: leftOut.map(({ name }) => name),
  };
}

async function pairWithStored(
  sql: Sql,
  type: SyncedType,
  records: StoredRecord[],
): Promise<VersionPair[]> {
  const found = await SYNCED[type].table.findByIds(
    sql,
    records.map(({ id }) => id),
  );
  const byId = mapById(found);
  return records.map((incoming) => ({ incoming, stored: byId.get(incoming.id) }));
}

function merge(type: SyncedType, { incoming, stored }: VersionPair): Merged<StoredRecord> {
  return stored ? SYNCED[type].merge(stored, incoming) : { record: incoming };
}

function recordsOf(results: Merged<StoredRecord>[]): StoredRecord[] {
  return results.map(({ record }) => record);
}

function copiesOf(results: Merged<StoredRecord>[]): Note[] {
  return results.flatMap(({ copy }) => copy ?? []);
}
