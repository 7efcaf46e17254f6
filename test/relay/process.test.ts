// The relay as it is deployed: real processes on one PostgreSQL database.

import { setTimeout as sleep } from 'node:timers/promises';
import { createRelayClient } from '@/services/sync/relayClient';
import { openApp } from '@/state/app';
import { deviceWith } from '../support/archives';
import { createDevice } from '../support/device';
import { aNote, aTask } from '../support/samples';
import { eventually } from '../sync/network';
import { describeWithPostgres } from './onBothStores';
import { createScratchSchema } from './postgres';
import { spawnRelay, startRelay, stopRelays } from './relayProcess';
import { randomHex, sealedRecords } from './samples';
import { openUpload } from './upload';

afterEach(stopRelays);

test('without an address, the relay says so and exits', async () => {
  const relay = spawnRelay({ DATABASE_URL: '' });

  expect(await relay.exit).toEqual([1, null]);
  expect(relay.log).toMatch(/DATABASE_URL: Set it to the address of a PostgreSQL database/);
});

describeWithPostgres('on PostgreSQL', () => {
  let schema;

  beforeEach(async () => void (schema = await createScratchSchema()));
  afterEach(() => schema.drop());

  async function startWithClient() {
    const relay = await startRelay({ DATABASE_URL: schema.url });
    return Object.assign(relay, { client: createRelayClient(relay.address) });
  }

  test('it shuts down cleanly when told to', async () => {
    const relay = await startWithClient();

    relay.child.kill('SIGTERM');

    expect(await relay.exit).toEqual([0, null]);
  });

  test('a signal to `npm run relay` reaches the relay', async () => {
    const relay = await startRelay(
      { DATABASE_URL: schema.url },
      { command: ['npm', 'run', 'relay'] },
    );

    relay.child.kill('SIGTERM');

    expect(await relay.exit).toEqual([0, null]);
  });

  // Had it reached its deadline of eight seconds, it would exit with 1.
  test('it shuts down before its deadline with a stalled upload open', async () => {
    const relay = await startWithClient();
    (await openUpload(relay.address)).send(1000);

    relay.child.kill('SIGTERM');

    expect(await relay.exit).toEqual([0, null]);
  });

  test('an upload under way is finished as it shuts down, also if the signal comes twice', async () => {
    const relay = await startWithClient();
    const upload = await openUpload(relay.address);
    relay.child.kill('SIGTERM');
    await eventually(() => relay.log.includes('Shutting down'));
    relay.child.kill('SIGTERM');

    upload.finish();

    expect([await upload.outcome, await relay.exit]).toEqual([200, [0, null]]);
  });

  test('it exits at its deadline if the database does not answer', async () => {
    const relay = await startWithClient();
    await schema.query("ALTER TABLE groups ADD CHECK (pg_sleep(12)::text = '')");
    (await openUpload(relay.address)).finish();

    relay.child.kill('SIGTERM');

    expect(await relay.exit).toEqual([1, null]);
    expect(relay.log).toContain('database work unfinished');
  });

  test("its log has the counts, and no caller's address, token, group or record id", async () => {
    const relay = await startWithClient();
    const headers = { authorization: `Bearer ${randomHex()}`, 'x-forwarded-for': '198.51.100.7' };
    for (const path of ['/records', `/records?cursor=${randomHex()}`, `/unknown/${randomHex()}`])
      await fetch(relay.address + path, { headers });

    await stopRelays();

    expect(relay.log).toContain('"requests":3,"refusals":{"badRequest":1}');
    expect(relay.log).not.toMatch(/198\.51\.100\.7|[0-9a-f]{64}/);
  });

  test('in a 128 MB heap, it refuses twenty pushes of 500,000 records at once', async () => {
    const { address } = await startRelay({
      DATABASE_URL: schema.url,
      NODE_OPTIONS: '--max-old-space-size=128',
    });
    const request = {
      method: 'POST',
      headers: { authorization: `Bearer ${randomHex()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ records: Array(500_000).fill({}) }),
    };

    const replies = await Promise.all(
      Array.from({ length: 20 }, () => fetch(`${address}/records`, request)),
    );

    expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(413));
  });

  test('it keeps serving after the database has dropped every connection', async () => {
    const relay = await startWithClient();
    const token = randomHex();
    await relay.client.push(token, { cursor: null, records: sealedRecords(1) });

    await schema.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = '${schema.name}'`,
    );
    await eventually(() => relay.log.includes('connection was lost'));

    expect((await relay.client.pull(token, null)).records).toHaveLength(1);
  });

  test('with two processes and eight writers, a reader misses no record', async () => {
    const relays = await Promise.all([startWithClient(), startWithClient()]);
    const token = randomHex();
    const batches = Array.from({ length: 8 }, () => [
      sealedRecords(30),
      sealedRecords(30),
      sealedRecords(30),
    ]);

    async function catchUp(client, cursor, seen = new Set()) {
      const page = await client.pull(token, cursor);
      page.records.forEach(({ id }) => seen.add(id));
      return page.hasMore ? catchUp(client, page.cursor, seen) : page.cursor;
    }

    const seen = new Set();
    let reading = Promise.resolve(null);

    async function write({ client }, toSend) {
      let cursor = null;
      for (let sent = 0; sent < toSend.length;) {
        try {
          ({ cursor } = await client.push(token, { cursor, records: toSend[sent] }));
          sent += 1;
          // The reader looks in while the other writers are at work.
          reading = reading.then((readUpTo) => catchUp(relays[sent % 2].client, readUpTo, seen));
        } catch (error) {
          if (error.reason !== 'staleCursor') throw error;
          // A device backs off too, or it would use up the group's requests.
          await sleep(Math.random() * 50);
          cursor = await catchUp(client, cursor);
        }
      }
    }

    await Promise.all(batches.map((toSend, index) => write(relays[index % 2], toSend)));
    await reading;

    expect(seen).toEqual(new Set(batches.flat(2).map(({ id }) => id)));
  });

  test('a code raced across two processes is redeemed once', async () => {
    const relays = await Promise.all([startWithClient(), startWithClient()]);
    const { code } = await relays[0].client.offerCode(randomHex());

    const tries = await Promise.allSettled(
      Array.from({ length: 8 }, (_, index) =>
        relays[index % 2].client.redeemCode(code, randomHex()),
      ),
    );

    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('no plaintext, record id or token is anywhere in its tables or its log', async () => {
    const relay = await startWithClient();
    const pull = jest.spyOn(relay.client, 'pull');
    const task = aTask({ title: 'Call the clinic' });
    const device = await deviceWith(
      { tasks: [task], notes: [aNote({ body: 'A private thought' })] },
      createDevice({ relay: relay.client }),
    );
    const app = await openApp(device.services);
    await app.sync.join(app.services.randomBytes(16));
    await app.sync.syncNow();
    app.close();

    const { rows } = await schema.query(`
      SELECT records::text || encode(blob, 'escape') AS text FROM records
      UNION ALL SELECT groups::text FROM groups
      UNION ALL SELECT pushes::text FROM pushes
      UNION ALL SELECT counters::text FROM counters`);

    const [token] = pull.mock.lastCall;
    expect((await schema.query('SELECT FROM records')).rows).toHaveLength(2);
    expect(JSON.stringify(rows) + relay.log).not.toMatch(
      new RegExp(`clinic|private thought|updatedAt|${task.id}|${token}`),
    );
  });
});
