import { Pool } from 'pg';
import type { CounterStore, RelayStore } from '../store';
import { migrate } from './migrate';
import { postgresPairings } from './pairings';
import { postgresRecords } from './records';

export interface PostgresStore extends RelayStore {
  close(): Promise<void>;
}

export async function connectToPostgres(connectionString: string): Promise<PostgresStore> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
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

function postgresCounters(pool: Pool): CounterStore {
  return {
    async add(key, amount, windowMs, now) {
      const { rows } = await pool.query<{ count: number }>(
        `INSERT INTO counters AS known VALUES ($1, $2, $3)
         ON CONFLICT (key) DO UPDATE SET
           count = CASE WHEN known.count > 0 AND known.expires_at > $4 THEN known.count + $2 ELSE $2 END,
           expires_at = CASE WHEN known.count > 0 AND known.expires_at > $4 THEN known.expires_at ELSE $3 END
         RETURNING count`,
        [key, amount, now + windowMs, now],
      );
      return rows[0]?.count ?? 0;
    },
  };
}
