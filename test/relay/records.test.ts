import { randomUUID } from 'node:crypto';
import { hashToken } from '../../relay/caller';
import { onBothStores, onPostgres } from './onBothStores';
import { randomHex, sealedRecords } from './samples';

const KIB = 1024;
const token = randomHex();

onBothStores((relay) => {
  const push = (cursor, records, options?) =>
    relay.call('POST', '/records', { token, body: { cursor, records }, ...options });
  const pull = (cursor = '', options?) =>
    relay.call('GET', `/records?cursor=${cursor}`, { token, ...options });

  async function pushInTurn(...batches) {
    let cursor = null;
    for (const batch of batches) ({ cursor } = await push(cursor, batch));
    return cursor;
  }

  /** Sets the group's counts with an empty push, and returns its cursor. */
  async function setGroup(counts) {
    const group = await relay.store.records.findGroup(hashToken(token));
    const next = { ...group, pushId: randomUUID(), pushNumber: group.pushNumber + 1, ...counts };
    await relay.store.records.commitPush(group.pushId, next, []);
    return next.pushId;
  }

  async function pageSizes() {
    const pages = [await pull()];
    while (pages.at(-1).hasMore) pages.push(await pull(pages.at(-1).cursor));
    return pages.map((page) => page.records.length);
  }

  test('the health route answers', async () => {
    expect(await relay.call('GET', '/health')).toEqual({ status: 200, ok: true });
  });

  test('a pull returns what was pushed after its cursor', async () => {
    const later = sealedRecords(1);
    const first = await push(null, sealedRecords(3));
    const second = await push(first.cursor, later);

    expect(await pull(first.cursor)).toEqual({
      status: 200,
      records: later,
      cursor: second.cursor,
      hasMore: false,
    });
  });

  test('a pull with no cursor at all starts from the beginning', async () => {
    await push(null, sealedRecords(2));

    expect((await relay.call('GET', '/records', { token })).records).toHaveLength(2);
  });

  test('a record pushed again replaces itself', async () => {
    const [record, other] = sealedRecords(2);

    await pushInTurn([record], [{ ...record, blob: other.blob }]);

    expect((await pull()).records).toEqual([{ id: record.id, blob: other.blob }]);
  });

  test('PUT is a batch of one', async () => {
    const [{ id, blob }] = sealedRecords(1);

    await relay.call('PUT', `/records/${id}`, { token, body: { blob, updatedAt: 1 } });

    expect((await pull()).records).toEqual([{ id, blob }]);
  });

  test("another group's token reads nothing", async () => {
    await push(null, sealedRecords(1));

    expect(await pull('', { token: randomHex() })).toMatchObject({ records: [], cursor: null });
  });

  test("the group's id, which the relay stores, is no token", async () => {
    await push(null, sealedRecords(1));

    expect((await pull('', { token: hashToken(token) })).records).toEqual([]);
  });

  test('a request with no token gets 401', async () => {
    expect((await pull('', { token: undefined })).status).toBe(401);
  });

  test('a push from a device that is behind gets 409', async () => {
    const { cursor } = await push(null, []);
    await push(cursor, sealedRecords(1));

    expect(await push(cursor, sealedRecords(1))).toEqual({ status: 409, error: 'staleCursor' });
  });

  test('of pushes that race to create a group, one is stored', async () => {
    await Promise.all([1, 2, 3, 4].map(() => push(null, sealedRecords(1))));

    expect((await pull()).records).toHaveLength(1);
  });

  test('of pushes that race from one cursor, one is stored', async () => {
    const { cursor } = await push(null, []);

    await Promise.all([1, 2, 3, 4].map(() => push(cursor, sealedRecords(1))));

    expect((await pull()).records).toHaveLength(1);
  });

  test.each([
    ['pull', () => pull(randomUUID())],
    ['push', () => push(randomUUID(), [])],
  ])('a %s with a cursor that the relay does not know gets 410', async (_, request) => {
    expect(await request()).toEqual({ status: 410, error: 'unknownCursor' });
  });

  test('a page holds at most 200 records, and ends where a push does', async () => {
    await pushInTurn(sealedRecords(120), sealedRecords(80), sealedRecords(150), sealedRecords(200));

    expect(await pageSizes()).toEqual([200, 150, 200]);
  });

  test('a page holds at most 1 MiB', async () => {
    await pushInTurn(
      sealedRecords(4, 256 * KIB),
      sealedRecords(3, 256 * KIB),
      sealedRecords(2, 256 * KIB),
    );

    expect(await pageSizes()).toEqual([4, 3, 2]);
  });

  test.each([
    ['a blob over 256 KiB', 1, 256 * KIB + 1],
    ['201 records', 201, 10],
    ['a batch over 1 MiB', 5, 210 * KIB],
    ['a body far over that', 12, 256 * KIB],
  ])('%s gets 413', async (_, count, bytes) => {
    expect(await push(null, sealedRecords(count, bytes))).toEqual({
      status: 413,
      error: 'tooLarge',
    });
  });

  test.each([
    ['push', (cursor) => push(cursor, [])],
    ['pull with nothing new', (cursor) => pull(cursor)],
  ])("a %s moves the group's last-used day", async (_, use) => {
    const { cursor } = await push(null, []);
    relay.time = Date.UTC(2027, 5, 30, 23, 59);

    await use(cursor);

    expect((await relay.store.records.findGroup(hashToken(token))).lastUsedOn).toBe('2027-06-30');
  });

  describe('after 11,000 pushes', () => {
    const makePush11000 = async () => push(await setGroup({ pushNumber: 10_999 }), []);

    test.each([
      [1001, 200],
      [1000, 410],
    ])('the cursor of push %d, which holds no record, gets %d', async (pushNumber, status) => {
      await push(null, []);
      const cursor = await setGroup({ pushNumber });

      await makePush11000();

      expect((await pull(cursor)).status).toBe(status);
    });

    test('a new device still pages through the oldest records', async () => {
      await pushInTurn(sealedRecords(200), sealedRecords(200), sealedRecords(50));

      await makePush11000();

      expect(await pageSizes()).toEqual([200, 200, 50]);
    });

    test("another group's first cursor still works", async () => {
      const other = { token: randomHex() };
      const { cursor } = await push(null, [], other);
      await push(cursor, [], other);
      await push(null, []);

      await makePush11000();

      expect((await pull(cursor, other)).status).toBe(200);
    });
  });

  describe('a full group', () => {
    const [held] = sealedRecords(1, 40);
    const editTo = (bytes) => [{ ...sealedRecords(1, bytes)[0], id: held.id }];
    const GROUP_FULL = { status: 413, error: 'groupFull' };

    beforeEach(() => push(null, [held]));

    describe.each([
      ['200,000 records', { recordCount: 200_000 }],
      ['256 MiB', { byteCount: 256 * KIB * KIB }],
      ['more than either cap', { recordCount: 300_000, byteCount: 300 * KIB * KIB }],
    ])('of %s', (_, usage) => {
      test('takes no new record', async () => {
        expect(await push(await setGroup(usage), sealedRecords(1))).toEqual(GROUP_FULL);
      });

      test.each([40, 10])('takes an edit from 40 bytes to %d', async (bytes) => {
        expect((await push(await setGroup(usage), editTo(bytes))).status).toBe(200);
      });
    });

    test('of 256 MiB takes no edit from 40 bytes to 41', async () => {
      expect(await push(await setGroup({ byteCount: 256 * KIB * KIB }), editTo(41))).toEqual(
        GROUP_FULL,
      );
    });
  });

  test.each([
    ['an id that is no hash', [{ id: 'tasks/1', blob: 'AAAA' }]],
    ['a blob that is not base64', [{ id: randomHex(), blob: 'plain text' }]],
    ['one id twice', Array(2).fill(sealedRecords(1)[0])],
    ['no records', undefined],
  ])('a push with %s gets 400', async (_, records) => {
    expect(await push(null, records)).toEqual({ status: 400, error: 'badRequest' });
  });

  test("a group's 601st request in a minute gets 429, until the minute is over", async () => {
    const allowed = await Promise.all(Array.from({ length: 600 }, () => pull()));
    expect(allowed.filter(({ status }) => status !== 200)).toEqual([]);
    expect((await pull()).status).toBe(429);

    relay.time += 60_000;

    expect((await pull()).status).toBe(200);
  });

  test("an address's 21st new group in an hour gets 429", async () => {
    const replies = [];
    for (let count = 0; count < 21; count++)
      replies.push(await push(null, [], { token: randomHex() }));

    expect(replies.findIndex(({ status }) => status === 429)).toBe(20);
  });
});

onPostgres((relay) => {
  const push = (cursor) =>
    relay.call('POST', '/records', { token, body: { cursor, records: sealedRecords(1) } });

  test("of a year's 110,000 pushes, the newest 10,000 stay, and the first, which holds a record", async () => {
    await push(null);
    await relay.schema.query(`
      INSERT INTO pushes SELECT id, gen_random_uuid(), generate_series(2, 109999) FROM groups;
      UPDATE groups SET push_number = number, push_id = pushes.id FROM pushes WHERE number = 109999`);

    await push((await relay.store.records.findGroup(hashToken(token))).pushId);

    expect((await relay.schema.query('SELECT FROM pushes')).rowCount).toBe(10_001);
  });
});
