import type { StoredRecord } from '@/domain/record/record';
import { queueRows, unqueue } from './outbox';
import type { Sql } from './sql';
import { defineTable, type Table, type TableDefinition } from './table';

/** Its `save` also queues the records for the relay, in the caller's transaction. */
export interface SyncedTable<T> extends Table<T> {
  /** Stores records that the relay has already, and takes them out of the outbox. */
  saveFromRelay(sql: Sql, records: T[]): Promise<void>;
  queueAll(sql: Sql): Promise<void>;
}

/** `syncsIf` is the SQL condition for the rows that sync, where not all of them do. */
export function defineSyncedTable<T extends StoredRecord>(
  definition: TableDefinition<T> & { syncsIf?: string },
): SyncedTable<T> {
  const { name, syncsIf = 'TRUE' } = definition;
  const table = defineTable(definition);
  const idsOf = (records: T[]): string[] => records.map(({ id }) => id);

  return {
    ...table,
    async save(sql, records) {
      if (records.length === 0) return;
      await table.save(sql, records);
      const isSaved = 'id IN (SELECT value FROM json_each(?))';
      await queueRows(sql, name, `${syncsIf} AND ${isSaved}`, [JSON.stringify(idsOf(records))]);
    },
    async saveFromRelay(sql, records) {
      await table.save(sql, records);
      await unqueue(sql, name, idsOf(records));
    },
    queueAll: (sql) => queueRows(sql, name, syncsIf),
  };
}
