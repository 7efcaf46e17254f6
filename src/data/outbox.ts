// The records that wait to be sent to the relay. A record's type is the name of its table.

import type { Sql, SqlValue } from './sql';

export interface OutboxEntry {
  serial: number;
  id: string;
  /** 1 once a full relay has refused this edit when it was sent alone. */
  foundNoRoom: 0 | 1;
}

/** Queues the rows that meet `condition`, unless sync is off. */
export async function queueRows(
  sql: Sql,
  type: string,
  condition: string,
  params: SqlValue[] = [],
): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO outbox (type, id)
     SELECT '${type}', id FROM ${type} WHERE EXISTS (SELECT 1 FROM syncState) AND ${condition}`,
    params,
  );
}

export async function unqueue(sql: Sql, type: string, ids: string[]): Promise<void> {
  await sql.runAsync(
    'DELETE FROM outbox WHERE type = ? AND id IN (SELECT value FROM json_each(?))',
    [type, JSON.stringify(ids)],
  );
}

export async function countWaiting(sql: Sql): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    'SELECT count(*) AS count FROM outbox',
    [],
  );
  return row?.count ?? 0;
}

export function listEntries(
  sql: Sql,
  type: string,
  afterId: string,
  limit: number,
): Promise<OutboxEntry[]> {
  return sql.getAllAsync(
    'SELECT serial, id, foundNoRoom FROM outbox WHERE type = ? AND id > ? ORDER BY id LIMIT ?',
    [type, afterId, limit],
  );
}

/** A record that was edited since these entries were read has a new serial, and so still waits. */
export async function removeEntries(sql: Sql, entries: OutboxEntry[]): Promise<void> {
  await sql.runAsync('DELETE FROM outbox WHERE serial IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entries.map(({ serial }) => serial)),
  ]);
}

export async function markNoRoom(sql: Sql, { serial }: OutboxEntry): Promise<void> {
  await sql.runAsync('UPDATE outbox SET foundNoRoom = TRUE WHERE serial = ?', [serial]);
}
