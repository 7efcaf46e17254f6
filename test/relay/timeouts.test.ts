// Real connections. Each test shortens the limits so as not to take minutes.

import { TIMEOUTS } from '../../relay/timeouts';
import { onPostgres } from './onBothStores';
import { openUpload } from './upload';

onPostgres((relay) => {
  async function uploadWith(timeouts) {
    relay.restart({ timeouts: { ...TIMEOUTS, ...timeouts } });
    return openUpload(await relay.server.listen({ host: '127.0.0.1', port: 0 }));
  }

  afterEach(() => relay.server.server.closeAllConnections());

  test('by default a stall may last 30 seconds, and a request five minutes', () => {
    const { timeout, requestTimeout } = relay.server.server;

    expect([timeout, requestTimeout]).toEqual([30_000, 300_000]);
  });

  test('an upload that stalls is closed', async () => {
    const upload = await uploadWith({ stallMs: 1000 });

    upload.send(1_000_000);

    expect(await upload.outcome).toBe('closed');
  });

  test('a steady upload is taken, though it lasts longer than a stall may', async () => {
    const upload = await uploadWith({ stallMs: 2000 });

    // 70 parts, 50 ms apart.
    upload.sendEvery(50, 20_000);

    expect(await upload.outcome).toBe(200);
  });

  test('an upload that trickles on past the limit for a request is ended', async () => {
    const upload = await uploadWith({ requestMs: 1000 });

    upload.sendEvery(300, 1);

    // A byte on its way as the relay closes can reset the connection before the 408 is read.
    expect([408, 'closed']).toContain(await upload.outcome);
  });
});
