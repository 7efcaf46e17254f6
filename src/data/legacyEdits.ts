import type { Sql } from './sql';

/**
 * An edit that waited to be sent at the update from format 1 conflicts with every other version.
 * Once the device has pulled all that it had not seen, any version that is left is its ancestor.
 */
export async function completeUnsentCounts(sql: Sql): Promise<void> {
  for (const table of ['tasks', 'notes']) {
    await sql.execAsync(
      `UPDATE ${table} SET edits = json_set(edits, '$.legacy', updatedAt) WHERE edits LIKE '%"unsent%'`,
    );
  }
}
