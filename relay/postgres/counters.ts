import type { Pool } from 'pg';
import type { CounterStore } from '../store';

export function postgresCounters(pool: Pool): CounterStore {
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
    async read(key, now) {
      const { rows } = await pool.query<{ count: number }>(
        'SELECT count FROM counters WHERE key = $1 AND expires_at > $2',
        [key, now],
      );
      return rows[0]?.count ?? 0;
    },
  };
}
