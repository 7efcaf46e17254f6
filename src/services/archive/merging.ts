// Stores a batch of imported records by the rules in domain/archive/importMerge.ts.

import { notesTable } from '@/data/notes';
import { listSavedTimers, savedTimersTable } from '@/data/savedTimers';
import type { Sql } from '@/data/sql';
import { pairWithStored, type Table } from '@/data/table';
import { fitTimers, mergeImported } from '@/domain/archive/importMerge';
import { rescueText, type Note } from '@/domain/note/note';
import type { StoredRecord } from '@/domain/record/record';
import type { Instant } from '@/domain/time/time';
import type { SavedTimer } from '@/domain/countdown/timer';

export interface MergeContext {
  sql: Sql;
  now: Instant;
  newId: () => string;
  /** Collects the names of saved timers for which there was no room. */
  timersLeftOut: string[];
}

type Merge<T> = (incoming: T[], context: MergeContext) => Promise<number>;

export function mergeInto<T extends StoredRecord>(
  table: Table<T>,
  isDeleted: (record: T) => boolean = () => false,
): Merge<T> {
  return async (incoming, context) => {
    const changes = await findChanges(table, incoming, isDeleted, context);
    await table.save(
      context.sql,
      changes.map(({ record }) => record),
    );
    return changes.length;
  };
}

export async function mergeNotes(incoming: Note[], context: MergeContext): Promise<number> {
  const { sql, now, newId } = context;
  const changes = await findChanges(notesTable, incoming, (note) => note.body === '', context);
  const rescued = changes.flatMap(({ record, replaces }) =>
    replaces ? rescueText(replaces, record, newId, now) : [],
  );
  await notesTable.save(sql, [...changes.map(({ record }) => record), ...rescued]);
  return changes.length;
}

export async function mergeTimers(incoming: SavedTimer[], context: MergeContext): Promise<number> {
  const { sql } = context;
  const changes = await findChanges(
    savedTimersTable,
    incoming,
    (timer) => timer.deletedAt !== null,
    context,
  );
  const { taken, leftOut } = fitTimers(
    changes.map(({ record }) => record),
    await listSavedTimers(sql),
  );
  await savedTimersTable.save(sql, taken);
  context.timersLeftOut.push(...leftOut.map((timer) => timer.name));
  return taken.length;
}

async function findChanges<T extends StoredRecord>(
  table: Table<T>,
  records: T[],
  isDeleted: (record: T) => boolean,
  { sql, now }: MergeContext,
): Promise<{ record: T; replaces: T | undefined }[]> {
  const pairs = await pairWithStored(sql, table, records);
  return pairs.flatMap(({ incoming, stored }) => {
    const record = mergeImported(incoming, stored, isDeleted, now);
    return record ? [{ record, replaces: stored }] : [];
  });
}
