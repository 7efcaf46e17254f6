// A device that was in a sync when it was updated from database 5 and sync records 1.

import { readFileSync } from 'node:fs';
import { sealBlob } from '@/services/sync/blob';
import { deriveSyncKeys } from '@/services/sync/keys';
import { openRecord } from '@/services/sync/sealing';
import { createDevice } from '../support/device';
import { launch } from '../support/headless';

const keys = deriveSyncKeys(new Uint8Array(16));

/** `onRelay` gives the one record of format 1 that the relay holds. */
async function updateAndSync(change, onRelay, { wasPulled = true } = {}) {
  const pushed = [];
  const relay = {
    pull: async () => ({ records: [{ id: 'id', blob }], cursor: 'last', hasMore: false }),
    async push(_, { records }) {
      pushed.push(...records.map((sealed) => openRecord(sealed, keys).record));
      return { cursor: 'last' };
    },
  };
  const device = createDevice({ relay });
  const { storage, secretStore, services } = device;
  storage.sqlite.exec(readFileSync('test/formats/1/database.sql', 'utf8'));
  storage.sqlite.run("INSERT INTO syncState VALUES ('device', ?, 1, ?, 1)", [
    keys.groupId,
    wasPulled ? 'last' : 'earlier',
  ]);
  storage.sqlite.exec(change);
  secretStore.secret = new Uint8Array(16);
  const content = Buffer.from(JSON.stringify({ ...onRelay(storage), writer: 'other' }));
  const blob = sealBlob(
    { key: keys.encryptionKey, label: 'id', format: 1 },
    new Uint8Array(content),
    services.randomBytes,
  );

  await (await launch(device)).app.sync.syncNow();
  return { storage, pushed };
}

test("an edit that still waited to be sent survives another device's later one", async () => {
  const { storage } = await updateAndSync(
    "UPDATE notes SET body = 'Unsent'",
    (stored) => {
      const [note] = stored.rows('notes');
      return { type: 'notes', record: { ...note, body: 'Later', updatedAt: note.updatedAt + 1 } };
    },
    { wasPulled: false },
  );

  expect(storage.rows('notes')).toMatchObject([{ body: 'Later' }, { body: 'Unsent' }]);
});

test('a deleted task whose text is still on the relay is sent again without it', async () => {
  const { pushed } = await updateAndSync(
    "UPDATE tasks SET status = 'archived'; DELETE FROM outbox",
    (stored) => ({
      type: 'tasks',
      record: stored.rows('tasks')[0],
    }),
  );

  expect(pushed).toMatchObject([{ status: 'archived', title: '', firstMove: null }]);
});

test('an edit that still waited to be sent replaces the version before it, with no copy', async () => {
  const { storage } = await updateAndSync("UPDATE notes SET body = 'Unsent'", (stored) => {
    const [note] = stored.rows('notes');
    return { type: 'notes', record: { ...note, body: 'Old draft', updatedAt: note.updatedAt - 1 } };
  });

  expect(storage.rows('notes')).toMatchObject([{ body: 'Unsent' }]);
});
