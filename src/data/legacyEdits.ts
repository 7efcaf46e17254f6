import type { Sql } from './sql';

/**
 * Migration 009 gives unsent format 1 edits a count that conflicts with every other version. A full
 * pull merges those conflicts, and this then marks each edit as later than the format 1 versions
 * before it.
 */
export async function completeUnsentCounts(sql: Sql): Promise<void> {
  for (const table of ['tasks', 'notes']) {
    await sql.execAsync(
      `UPDATE ${table} SET edits = json_set(edits, '$.legacy', updatedAt) WHERE edits LIKE '%"unsent%'`,
    );
  }
}
