// The relay, started on a database that the first release wrote.

import { readFileSync } from 'node:fs';
import { onPostgres } from './onBothStores';
import { randomHex, sealedRecords } from './samples';

const token = 'a'.repeat(64);
const CURSORS = [
  '0ad6f7bf-8231-4846-b54b-36bd19d2a802',
  'f8c07074-02ce-4cf3-aba3-cc6f90ecd424',
  '6628ef6f-b498-4c4b-b04b-7af799b1f3c6',
];
const ONE = { id: '1'.repeat(64), blob: btoa('one, edited') };
const TWO = { id: '2'.repeat(64), blob: btoa('two') };
const DUMP = readFileSync('test/formats/1/relay.sql', 'utf8');

onPostgres((relay) => {
  test.each([
    ['the start', '', [TWO, ONE]],
    ['the first push', CURSORS[0], [TWO, ONE]],
    ['the second push', CURSORS[1], [ONE]],
    ['the last push', CURSORS[2], []],
  ])('a pull from %s gets the records stored after it', async (_, cursor, records) => {
    expect(await relay.call('GET', `/records?cursor=${cursor}`, { token })).toEqual({
      status: 200,
      records,
      cursor: CURSORS[2],
      hasMore: false,
    });
  });

  test('another group keeps its own record of the same id', async () => {
    const { records } = await relay.call('GET', '/records', { token: 'b'.repeat(64) });

    expect(records).toEqual([{ id: ONE.id, blob: btoa('another group') }]);
  });

  test('a push from the last cursor is taken', async () => {
    const body = { cursor: CURSORS[2], records: sealedRecords(1) };

    expect((await relay.call('POST', '/records', { token, body })).status).toBe(200);
  });

  test('its groups count as used at the upgrade, so none looks abandoned', async () => {
    const { rows } = await relay.schema.query(
      'SELECT FROM groups WHERE last_used_on >= current_date - 1',
    );

    expect(rows).toHaveLength(2);
  });

  test('a code that was on offer can be redeemed', async () => {
    const body = { code: '1QKR9P', guestKey: randomHex() };

    expect((await relay.call('POST', '/pair/redeem', { body })).hostKeyHash).toBe('c'.repeat(64));
  });
}, DUMP);
