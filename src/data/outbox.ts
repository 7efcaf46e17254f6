// The marks on records that wait to be sent. While sync is on, triggers mark every edit.

import type { Sql } from './sql';
import { SYNCED, SYNCED_TYPES, type SyncedType, type TypedRecord } from './syncedTypes';

const GIVEN_MARKS = 'SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)';

export async function countWaiting(sql: Sql): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    'SELECT count(*) AS count FROM outbox',
    [],
  );
  return row?.count ?? 0;
}

export async function listWaiting(sql: Sql, limit: number): Promise<TypedRecord[]> {
  // Backwards by name, which sends tasks first and years of blocks last.
  const marks = await sql.getAllAsync<{ type: SyncedType; id: string }>(
    'SELECT type, id FROM outbox ORDER BY type DESC LIMIT ?',
    [limit],
  );
  const waiting: TypedRecord[] = [];
  for (const type of new Set(marks.map((mark) => mark.type))) {
    const ids = marks.filter((mark) => mark.type === type).map((mark) => mark.id);
    const records = await SYNCED[type].table.findByIds(sql, ids);
    waiting.push(...records.map((record) => ({ type, record })));
  }
  return waiting;
}

/** Rewriting each row as it is leaves it to the triggers to say what syncs. */
export async function markEverything(sql: Sql): Promise<void> {
  await sql.execAsync(
    SYNCED_TYPES.map((type) => `UPDATE ${type} SET updatedAt = updatedAt;`).join(''),
  );
}

export async function mark(sql: Sql, records: TypedRecord[]): Promise<void> {
  await sql.runAsync(`INSERT OR REPLACE INTO outbox ${GIVEN_MARKS}`, [toMarks(records)]);
}

/** Clears the marks of exactly these versions, so a record that was edited since still waits. */
export async function unmark(sql: Sql, records: TypedRecord[]): Promise<void> {
  await sql.runAsync(`DELETE FROM outbox WHERE (type, id, updatedAt) IN (${GIVEN_MARKS})`, [
    toMarks(records),
  ]);
}

function toMarks(records: TypedRecord[]): string {
  return JSON.stringify(records.map(({ type, record }) => [type, record.id, record.updatedAt]));
}
