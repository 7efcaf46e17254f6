// Rows that another session holds, as a slow push or an operator's open transaction would.

import { onPostgres } from './onBothStores';
import { randomHex, sealedRecords } from './samples';

const token = randomHex();

onPostgres((relay) => {
  let cursor;

  const push = (token, cursor, from?) =>
    relay.call('POST', '/records', { token, from, body: { cursor, records: sealedRecords(1) } });
  const pushTenAtOnce = () => Promise.all(Array.from({ length: 10 }, () => push(token, cursor)));
  const lockRowsOf = (table) => relay.schema.query(`BEGIN; SELECT FROM ${table} FOR UPDATE`);
  const unlock = () => relay.schema.query('ROLLBACK');

  beforeEach(async () => void ({ cursor } = await push(token, null)));
  afterEach(unlock);

  test('pushes to a group whose row is locked get 409 and do not wait for it', async () => {
    await lockRowsOf('groups');

    expect(await pushTenAtOnce()).toEqual(Array(10).fill({ status: 409, error: 'staleCursor' }));
  });

  test("a day's first pull is served while the group's row is locked", async () => {
    await lockRowsOf('groups');
    relay.time = Date.UTC(2027, 0, 9);

    expect((await relay.call('GET', '/records', { token })).records).toHaveLength(1);
  });

  test('the same push is taken once the row is free', async () => {
    await lockRowsOf('groups');
    await push(token, cursor);

    await unlock();

    expect((await push(token, cursor)).status).toBe(200);
  });

  test.each(['groups', 'counters'])(
    "other groups are served while ten pushes meet one group's locked row in %s",
    async (table) => {
      await lockRowsOf(table);

      const [, other] = await Promise.all([
        pushTenAtOnce(),
        push(randomHex(), null, '203.0.113.2'),
      ]);

      expect(other.status).toBe(200);
    },
  );
});
