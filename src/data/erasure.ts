// Deleted text has to leave the database's files, which go into device backups. `secure_delete`
// overwrites it in the database itself, but the write-ahead log keeps old pages until it is emptied.

import { logError } from '@/logger/logError';
import type { Sql } from './sql';

const connectionsWithErasedText = new WeakSet<Sql>();

export function markErased(sql: Sql): void {
  connectionsWithErasedText.add(sql);
}

/** For after a commit. The change is stored by then, so a refusal only means another try next time. */
export async function emptyLogIfErased(sql: Sql): Promise<void> {
  if (!connectionsWithErasedText.has(sql)) return;
  try {
    await sql.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
    connectionsWithErasedText.delete(sql);
  } catch (error) {
    logError('The write-ahead log was not emptied.', error);
  }
}

/**
 * Rewrites the file without its free space. That needs room for a copy, so a failure is only
 * logged.
 */
export async function dropFreeSpace(sql: Sql): Promise<void> {
  await sql
    .execAsync('VACUUM')
    .catch((error: unknown) => logError('The database was not rewritten.', error));
}
