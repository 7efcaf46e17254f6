import { onBothStores } from './onBothStores';
import { randomHex } from './samples';

const MINUTE = 60_000;
const [hostKeyHash, guestKey] = [randomHex(), randomHex()];

onBothStores((relay) => {
  const offer = () => relay.call('POST', '/pair', { body: { hostKeyHash } });
  const redeem = (code, options?) =>
    relay.call('POST', '/pair/redeem', { body: { code, guestKey }, ...options });
  const visit = (token, body = {}) => relay.call('POST', '/pair/mailbox', { token, body });

  /** No code has a U in it. */
  async function guess(times, optionsFor = (_: number) => ({})) {
    const statuses = [];
    for (let index = 0; index < times; index++)
      statuses.push((await redeem('UUUUUU', optionsFor(index))).status);
    return statuses;
  }

  test('a code is six Crockford characters', async () => {
    expect((await offer()).code).toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
  });

  test('a code is read without regard to case, spaces, O for 0, or I and L for 1', async () => {
    await relay.store.pairings.add({
      code: 'AB0011',
      hostKeyHash,
      hostTicketHash: randomHex(),
      expiresAt: relay.time + MINUTE,
    });

    expect(await redeem(' abO oIl ')).toMatchObject({ status: 200, hostKeyHash });
  });

  test('a code works once', async () => {
    const { code } = await offer();
    await redeem(code);

    expect(await redeem(code)).toEqual({ status: 410, error: 'usedCode' });
  });

  test('a raced code is redeemed once', async () => {
    const { code } = await offer();

    const replies = await Promise.all([1, 2, 3, 4].map(() => redeem(code)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
  });

  test('a code expires after ten minutes', async () => {
    const { code } = await offer();

    relay.time += 10 * MINUTE;

    expect(await redeem(code)).toEqual({ status: 410, error: 'expiredCode' });
  });

  test('a closed code cannot be redeemed', async () => {
    const { code, ticket } = await offer();

    await visit(ticket, { close: true });

    expect(await redeem(code)).toEqual({ status: 410, error: 'expiredCode' });
  });

  test('a sweep deletes expired codes and no others', async () => {
    const old = await offer();
    relay.time += 11 * MINUTE;
    const fresh = await offer();

    await relay.store.sweep(relay.time);

    expect([(await redeem(old.code)).status, (await redeem(fresh.code)).status]).toEqual([
      404, 200,
    ]);
  });

  test("an address's 31st code in an hour gets 429", async () => {
    const replies = await Promise.all(Array.from({ length: 31 }, offer));

    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  describe('wrong codes', () => {
    test('lock pairing at the fifth', async () => {
      expect(await guess(5)).toEqual([404, 404, 404, 404, 429]);
    });

    test('do not include a right one', async () => {
      await redeem((await offer()).code);

      expect(await guess(5)).toEqual([404, 404, 404, 404, 429]);
    });

    test('are not forgotten after a right one', async () => {
      await guess(4);
      await redeem((await offer()).code);

      expect(await guess(1)).toEqual([429]);
    });

    test('lock out even the right code, for five minutes from the fifth', async () => {
      await guess(4);
      relay.time += 4 * MINUTE;
      await guess(1);
      const { code } = await offer();

      relay.time += 5 * MINUTE - 1;
      expect(await redeem(code)).toEqual({ status: 429, error: 'pairingLocked' });
      relay.time += 1;
      expect((await redeem(code)).status).toBe(200);
    });

    test('do not lock another address', async () => {
      await guess(5);

      expect((await redeem((await offer()).code, { from: '203.0.113.2' })).status).toBe(200);
    });

    test('from one IPv6 /64 count together', async () => {
      expect(await guess(5, (index) => ({ from: `2001:db8:0:1::${index + 1}` }))).toContain(429);
    });
  });

  describe('the mailbox', () => {
    let host;
    let guest;

    beforeEach(async () => {
      host = await offer();
      guest = await redeem(host.code);
    });

    test("carries the guest's key to the host", async () => {
      expect(await visit(host.ticket)).toEqual({
        status: 200,
        guestKey,
        hostKey: null,
        sealedSecret: null,
      });
    });

    test("carries the host's first key to the guest, and no later one", async () => {
      const hostKey = randomHex();
      await visit(host.ticket, { hostKey });
      await visit(host.ticket, { hostKey: randomHex() });

      expect((await visit(guest.ticket)).hostKey).toBe(hostKey);
    });

    test('takes nothing from the guest', async () => {
      expect((await visit(guest.ticket, { hostKey: randomHex() })).status).toBe(401);
    });

    test('expires ten minutes after the code was entered', async () => {
      relay.time += 10 * MINUTE - 1;
      expect((await visit(guest.ticket)).status).toBe(200);
      relay.time += 1;
      expect(await visit(guest.ticket)).toEqual({ status: 410, error: 'expiredCode' });
    });

    test.each([
      ['host', () => host],
      ['guest', () => guest],
    ])('is closed to both devices by the %s', async (_, closer) => {
      expect((await visit(closer().ticket, { close: true })).status).toBe(200);

      expect([await visit(host.ticket), await visit(guest.ticket)]).toEqual(
        Array(2).fill({ status: 410, error: 'closedPairing' }),
      );
    });

    test('once closed, still expires', async () => {
      await visit(host.ticket, { close: true });

      relay.time += 10 * MINUTE;

      expect(await visit(guest.ticket)).toEqual({ status: 410, error: 'expiredCode' });
    });

    test('stays open when another is closed', async () => {
      await visit((await offer()).ticket, { close: true });

      expect((await visit(host.ticket)).status).toBe(200);
    });

    test('opens to no other ticket', async () => {
      expect((await visit(randomHex())).status).toBe(410);
    });
  });
});
