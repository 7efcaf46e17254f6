import pLimit from 'p-limit';
import { dropFreeSpace, emptyLogIfErased, markErased } from './erasure';
import { MIGRATIONS } from './migrations';
import { eraseDeleted } from './migrations/010-erase-deleted';
import type { Sql, SqlValue } from './sql';
import { StorageError } from './storageError';

export type Work<T> = (sql: Sql) => Promise<T>;

export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs `work` as one transaction. */
  write<T>(work: Work<T>): Promise<T>;
  /** As `write`, for a change that the user has just made. */
  writeForUser<T>(work: Work<T>): Promise<T>;
  /** A long transaction asks this between its steps, so that it can give way. */
  isUserWaiting(): boolean;
  /** Calls `listener` after each transaction that commits, until the returned function is called. */
  onWrite(listener: () => void): () => void;
}

export class NewerDatabaseError extends Error {}

/** Brings the schema up to date. A database from a newer app is refused, and left untouched. */
export async function openDatabase(connection: Sql): Promise<Database> {
  const sql = withStorageErrors(connection);
  // There is one connection, so a query run during a transaction would become part of it.
  const inTurn = pLimit(1);
  const listeners = new Set<() => void>();
  let usersWrites = 0;
  await migrate(sql);
  // A migration may have erased text, or the app may have been killed just after a deletion.
  markErased(sql);
  await emptyLogIfErased(sql);

  async function write<T>(work: Work<T>): Promise<T> {
    const result = await inTurn(() => transact(sql, work));
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    read: (work) => inTurn(() => work(sql)),
    write,
    writeForUser(work) {
      usersWrites += 1;
      return write(work).finally(() => (usersWrites -= 1));
    },
    isUserWaiting: () => usersWrites > 0,
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function withStorageErrors(sql: Sql): Sql {
  function rethrow(cause: unknown): never {
    throw new StorageError(cause);
  }
  return {
    execAsync: (source) => sql.execAsync(source).catch(rethrow),
    runAsync: (source, params) => sql.runAsync(source, params).catch(rethrow),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      sql.getAllAsync<Row>(source, params).catch(rethrow),
    isInTransactionAsync: () => sql.isInTransactionAsync().catch(rethrow),
  };
}

async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError();

  await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  if (applied === MIGRATIONS.length) return;
  // Before that migration `secure_delete` was off, so the free space may hold deleted text.
  if (applied > 0 && applied <= MIGRATIONS.indexOf(eraseDeleted)) await dropFreeSpace(sql);
  await transact(sql, async () => {
    for (const migration of MIGRATIONS.slice(applied)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function transact<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.execAsync('BEGIN');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    await emptyLogIfErased(sql);
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await sql.isInTransactionAsync()) await sql.execAsync('ROLLBACK');
    throw error;
  }
}
