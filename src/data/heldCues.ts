// The ids of the cues that the system may hold. An id is stored before its cue is scheduled and
// forgotten after it is cancelled, so a kill at any point leaves no cue that the app cannot find.

import type { Sql } from './sql';

export async function listHeldCues(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM heldCues', []);
  return rows.map((row) => row.id);
}

export async function rememberHeldCues(sql: Sql, ids: string[]): Promise<void> {
  await sql.runAsync('INSERT OR IGNORE INTO heldCues SELECT value FROM json_each(?)', [
    JSON.stringify(ids),
  ]);
}

export async function forgetHeldCues(sql: Sql, ids: string[]): Promise<void> {
  await sql.runAsync('DELETE FROM heldCues WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
