import { editRecord, type StoredRecord } from '@/domain/record/record';
import type { Instant } from '@/domain/time/time';
import { logError } from '@/logger/logError';
import { markErased } from './erasure';
import type { Sql, SqlValue } from './sql';

export interface Table<T> {
  /** `clause` is whatever follows FROM. Users' text goes in `params`, never in the clause. */
  select(sql: Sql, clause: string, params?: SqlValue[]): Promise<T[]>;
  /** The ids alone, which are quick to read even of a whole table. */
  selectIds(sql: Sql, clause: string, params?: SqlValue[]): Promise<string[]>;
  findByIds(sql: Sql, ids: string[]): Promise<T[]>;
  /** Inserts or updates any number of records with one call. A deleted one is stored without its text. */
  save(sql: Sql, records: T[]): Promise<void>;
  isDeleted(record: T): boolean;
  /** The record as `save` stores it. */
  eraseIfDeleted(record: T): T;
}

/** The name of a field of `T`, or of any of its variants. */
type Column<T> = T extends unknown ? keyof T & string : never;

export interface TableDefinition<T> {
  name: string;
  columns: readonly Column<T>[];
  /** Those of the columns that are stored as JSON text. */
  jsonColumns?: Column<T>[];
  /** Further columns of the table, which saving a record empties. */
  emptiedColumns?: readonly string[];
  /** For records that the user can delete: how to tell, and the blanks that replace their text. */
  deletion?: { isDeleted(record: T): boolean; blanks: Partial<T> };
}

export function defineTable<T extends { id: string }>(definition: TableDefinition<T>): Table<T> {
  const { name, columns, jsonColumns = [], emptiedColumns = [], deletion } = definition;
  const isDeleted = (record: T): boolean => deletion?.isDeleted(record) ?? false;
  const eraseIfDeleted = (record: T): T =>
    isDeleted(record) ? { ...record, ...deletion?.blanks } : record;
  const fields = columns.map(
    (column) => `value ${jsonColumns.includes(column) ? '->' : '->>'} '${column}'`,
  );
  // Without a WHERE, SQLite would read ON CONFLICT as the start of a join.
  const upsert = `
    INSERT INTO ${name} (${columns.join(', ')})
    SELECT ${fields.join(', ')}
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE
    SET ${[...columns, ...emptiedColumns].map((column) => `${column} = excluded.${column}`).join(', ')}`;

  function toRecord(row: Record<string, unknown>): T {
    for (const column of jsonColumns) row[column] = parseColumn(String(row[column]));
    return row as T;
  }

  async function select(sql: Sql, clause: string, params: SqlValue[] = []): Promise<T[]> {
    const query = `SELECT ${columns.join(', ')} FROM ${name} ${clause}`;
    const rows = await sql.getAllAsync<Record<string, unknown>>(query, params);
    return rows.map(toRecord);
  }

  return {
    select,
    async selectIds(sql, clause, params = []) {
      const query = `SELECT json_group_array(id) AS ids FROM (SELECT id FROM ${name} ${clause})`;
      const [row] = await sql.getAllAsync<{ ids: string }>(query, params);
      return JSON.parse(row?.ids ?? '[]') as string[];
    },
    findByIds: (sql, ids) =>
      select(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]),
    async save(sql, records) {
      if (records.length === 0) return;
      await sql.runAsync(upsert, [JSON.stringify(records.map(eraseIfDeleted))]);
      if (records.some(isDeleted)) markErased(sql);
    },
    isDeleted,
    eraseIfDeleted,
  };
}

/** Null for damaged JSON, so that one row cannot keep the others from being read. */
function parseColumn(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    logError('A stored value is damaged.', error);
    return null;
  }
}

/** Replaces a stored record with what `change` makes of it. An unknown id changes nothing. */
export async function replaceById<T>(
  sql: Sql,
  table: Table<T>,
  id: string,
  change: (record: T) => T,
): Promise<void> {
  const found = await table.findByIds(sql, [id]);
  await table.save(sql, found.map(change));
}

export function editById<T extends StoredRecord>(
  sql: Sql,
  table: Table<T>,
  id: string,
  changes: Partial<T>,
  now: Instant,
): Promise<void> {
  return replaceById(sql, table, id, (record) => editRecord(record, changes, now));
}
