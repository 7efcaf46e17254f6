import type { Sql } from './sql';

/** Notes a command as handled. False if it had been already. */
export async function claimWatchCommand(sql: Sql, id: string): Promise<boolean> {
  const claimed = await sql.getAllAsync(
    'INSERT OR IGNORE INTO watchCommands VALUES (?) RETURNING id',
    [id],
  );
  return claimed.length > 0;
}

export async function lastWatchCommandId(sql: Sql): Promise<string | null> {
  const [last] = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM watchCommands ORDER BY rowid DESC LIMIT 1',
    [],
  );
  return last?.id ?? null;
}
