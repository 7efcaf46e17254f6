import type { Pool } from 'pg';

/** Append only: never edit a released one. */
const MIGRATIONS = [
  `CREATE TABLE groups (
     id text COLLATE "C" PRIMARY KEY,
     push_number integer NOT NULL,
     push_id uuid NOT NULL,
     record_count integer NOT NULL,
     byte_count integer NOT NULL
   );
   CREATE TABLE pushes (
     group_id text COLLATE "C" REFERENCES groups ON DELETE CASCADE,
     id uuid,
     number integer NOT NULL,
     PRIMARY KEY (group_id, id)
   );
   CREATE TABLE records (
     -- One column, because with two the planner walks the whole of a group that it takes for small.
     key text COLLATE "C" GENERATED ALWAYS AS (group_id || id) STORED PRIMARY KEY,
     group_id text COLLATE "C" NOT NULL REFERENCES groups ON DELETE CASCADE,
     id text COLLATE "C" NOT NULL,
     blob bytea NOT NULL,
     push_number integer NOT NULL,
     push_id uuid NOT NULL
   );
   CREATE INDEX ON records (group_id, push_number);
   CREATE TABLE pairings (
     code text PRIMARY KEY,
     host_key_hash text NOT NULL,
     host_ticket_hash text NOT NULL UNIQUE,
     guest_ticket_hash text UNIQUE,
     guest_key text,
     host_key text,
     sealed_secret text,
     expires_at bigint NOT NULL
   );
   CREATE TABLE counters (
     key text PRIMARY KEY,
     count integer NOT NULL,
     expires_at bigint NOT NULL
   );`,
  'ALTER TABLE pairings ADD COLUMN closed boolean NOT NULL DEFAULT false',
  `ALTER TABLE groups
     ADD COLUMN last_used_on date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date`,
];

export async function migrate(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('SET LOCAL lock_timeout = 0; SET LOCAL statement_timeout = 0');
    // Several relays may start at once.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('leeway relay migrations'))");
    await client.query('CREATE TABLE IF NOT EXISTS migrations (number integer PRIMARY KEY)');
    const applied = (await client.query('SELECT FROM migrations')).rows.length;
    if (applied > MIGRATIONS.length) throw new Error('The database belongs to a newer relay.');
    for (const [offset, migration] of MIGRATIONS.slice(applied).entries()) {
      await client.query(migration);
      await client.query('INSERT INTO migrations VALUES ($1)', [applied + offset + 1]);
    }
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back whatever was not committed.
    client.release(true);
  }
}
