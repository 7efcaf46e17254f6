// Real app instances and the stand-in relay, talking over HTTP in real time.

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRelayClient } from '@/services/sync/relayClient';
import { openApp } from '@/state/app';
import { createMemoryStore } from '../../dev/relay/memoryStore';
import { createStandInRelay } from '../../dev/relay/standIn';
import { deviceWith, type Archive } from '../support/archives';
import { createDevice } from '../support/device';
import { muteWarnings } from '../support/quiet';

let cleanUps = [];

// These tests break connections on purpose, and the app logs each round that does not finish.
beforeEach(muteWarnings);

afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
  cleanUps = [];
});

export async function eventually<T>(look: () => T) {
  for (let tries = 0; tries < 1000; tries++) {
    const found = look();
    if (found) return found;
    await sleep(20);
  }
  throw new Error(`It never came true that ${look}`);
}

export async function createNetwork() {
  const context = { store: createMemoryStore(), now: () => Date.now() };
  const server = createStandInRelay(context);
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  cleanUps.push(() => {
    server.server.closeAllConnections();
    return server.close();
  });

  async function addPhone(archive: Archive = {}, clockAheadMs = 0) {
    const relay = createRelayClient(address, (url, request) => phone.send(url, request));
    const device = await deviceWith(
      archive,
      createDevice({ relay, now: () => Date.now() + clockAheadMs }),
    );
    const phone = {
      ...device,
      /** Its connection. A test replaces this to lose, change or watch what passes. */
      send: fetch,
      app: await openApp(device.services),
      sync: () => phone.app.sync.syncNow(),
      turnOn: () => phone.app.sync.join(device.services.randomBytes(16)),
      titles: () => phone.app.tasks.getState().open.map((task) => task.title),
      noteTexts: () =>
        device.storage
          .rows('notes')
          .map((note) => note.body)
          .filter(Boolean)
          .sort(),
      backUp: () => device.storage.backUp(),
      /** A restored phone has its database and its key, and is a new install. */
      restoreFrom(backup) {
        device.services.installId = randomUUID().slice(-12);
        return phone.restart(() => device.storage.restore(backup));
      },
      async restart(meanwhile = () => {}) {
        phone.app.close();
        device.storage.disconnect();
        meanwhile();
        phone.app = await openApp(device.services);
      },
    };
    cleanUps.push(() => phone.app.close());
    return phone;
  }

  /** Two phones in one sync, which both hold `archive`. */
  async function addPair(archive: Archive = {}) {
    const [a, b] = [await addPhone(archive), await addPhone()];
    await a.turnOn();
    await b.app.sync.join(a.secretStore.secret);
    await syncInTurn(a, b);
    return [a, b];
  }

  /** A copy of what the relay holds for the phone's sync. Put it in `context.store` to restore it. */
  async function dumpRelay(phone) {
    const { records } = context.store;
    const group = await records.findGroup(phone.app.sync.getState().membership.groupId);
    const dump = createMemoryStore();
    if (group) await dump.records.commitPush(null, group, await records.listRecords(group, 0));
    return dump;
  }

  return {
    context,
    dumpRelay,
    addPhone,
    addPair,
    setMode: (mode: string) => fetch(`${address}/mode/${mode}`, { method: 'POST' }),
  };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

export const offline = () => Promise.reject(new TypeError('Network request failed'));

export async function losingPushReplies(url, request) {
  const reply = await fetch(url, request);
  return request.method === 'POST' ? offline() : reply;
}

/** A connection on which the relay's replies are changed. */
export function tampering(change) {
  return async (url, request) => {
    const reply = await fetch(url, request);
    return Response.json(change(await reply.json()), { status: reply.status });
  };
}
