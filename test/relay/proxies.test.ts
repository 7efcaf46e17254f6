// Whose address a request counts against, as shown by who is locked out after five wrong codes.

import { onBothStores } from './onBothStores';
import { randomHex } from './samples';

const [USER, OTHER_USER, PUBLIC_PROXY] = ['198.51.100.1', '198.51.100.2', '203.0.113.1'];

onBothStores((relay) => {
  /** No code has a U in it. */
  async function guess(from, forwardedFor) {
    const { error } = await relay.call('POST', '/pair/redeem', {
      body: { code: 'UUUUUU', guestKey: randomHex() },
      from,
      headers: { 'x-forwarded-for': forwardedFor },
    });
    return error;
  }

  async function guessFiveTimes(from, forwardedFor) {
    for (let count = 0; count < 5; count++) await guess(from, forwardedFor);
  }

  test.each(['127.0.0.1', '::1', '172.17.0.1', '::ffff:10.0.0.5'])(
    "by default, behind a proxy at %s, one user's wrong codes lock only that user",
    async (proxy) => {
      await guessFiveTimes(proxy, USER);

      expect([await guess(proxy, USER), await guess(proxy, OTHER_USER)]).toEqual([
        'pairingLocked',
        'wrongCode',
      ]);
    },
  );

  test('a forwarding header from a public address is ignored', async () => {
    await guessFiveTimes(PUBLIC_PROXY, USER);

    expect(await guess(PUBLIC_PROXY, OTHER_USER)).toBe('pairingLocked');
  });

  test('a public proxy is believed once it is named', async () => {
    relay.restart({ trustedProxies: `192.0.2.0/24, ${PUBLIC_PROXY}` });
    await guessFiveTimes(PUBLIC_PROXY, USER);

    expect(await guess(PUBLIC_PROXY, OTHER_USER)).toBe('wrongCode');
  });

  test('an empty list of proxies trusts none', async () => {
    relay.restart({ trustedProxies: '' });
    await guessFiveTimes('127.0.0.1', USER);

    expect(await guess('127.0.0.1', OTHER_USER)).toBe('pairingLocked');
  });

  test.each([
    [`${USER}:50123`, USER],
    ['[2001:db8::1]:50123', '2001:db8::1'],
    [`${USER}:50123, 10.0.0.5:443`, USER],
    [`${OTHER_USER}, ${USER}`, USER],
    ['unknown', '127.0.0.1'],
  ])('a forwarded "%s" counts as %s', async (forwardedFor, address) => {
    await guessFiveTimes('127.0.0.1', forwardedFor);

    expect(await guess('127.0.0.1', address)).toBe('pairingLocked');
  });
});
