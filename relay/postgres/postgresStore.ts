import { Pool } from 'pg';
import type { RelayStore } from '../store';
import { postgresCounters } from './counters';
import { migrate } from './migrate';
import { postgresPairings } from './pairings';
import { postgresRecords } from './records';

export interface PostgresStore extends RelayStore {
  close(): Promise<void>;
}

export async function connectToPostgres(connectionString: string): Promise<PostgresStore> {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    // So that no query keeps a connection for long. PgBouncer refuses these as startup options.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it.
    onConnect: (client) => client.query("SET lock_timeout = '2s'; SET statement_timeout = '20s'"),
  });
  // Unheard, an idle connection's loss would end the process. The pool opens a new one when needed.
  pool.on('error', (error) => console.warn(`A database connection was lost: ${error.message}`));
  await migrate(pool);

  return {
    records: postgresRecords(pool),
    pairings: postgresPairings(pool),
    counters: postgresCounters(pool),
    async sweep(instant) {
      await pool.query('DELETE FROM pairings WHERE expires_at < $1', [instant]);
      await pool.query('DELETE FROM counters WHERE expires_at < $1', [instant]);
    },
    async ping() {
      await pool.query('SELECT');
    },
    close: () => pool.end(),
  };
}
