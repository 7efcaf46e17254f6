import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

/** An empty schema in the database at DATABASE_URL, which leaves all else there alone. */
export async function createScratchSchema() {
  const name = `leeway_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.searchParams.set('options', `-c search_path=${name}`);
  const client = new Client({ connectionString: url.href });
  await client.connect();
  await client.query(`CREATE SCHEMA ${name}`);
  url.searchParams.set('application_name', name);

  return {
    name,
    url: url.href,
    query: (text: string) => client.query(text),
    async drop() {
      await client.query(`DROP SCHEMA ${name} CASCADE`);
      await client.end();
    },
  };
}
