import { randomUUID } from 'node:crypto';
import { createMemoryStore } from '../../dev/relay/memoryStore';
import { archiveOf, generatedArchive } from '../support/archives';
import { aNote, aTask } from '../support/samples';
import { retypeTask } from '../support/taskEditor';
import { createNetwork, eventually, losingPushReplies, syncInTurn, tampering } from './network';

const laundry = aTask({ title: 'Laundry', createdAt: 1, updatedAt: 1 });

let network;
let a;
let b;

beforeEach(async () => {
  network = await createNetwork();
  [a, b] = await network.addPair({ tasks: [laundry] });
});

const rename = (phone, title) => retypeTask(phone, laundry.id, { title, firstMove: null });

/** Runs `event` just as the phone's next push leaves. */
function duringNextPush(phone, event) {
  phone.send = async (url, request) => {
    if (request.method === 'POST') {
      phone.send = fetch;
      await event();
    }
    return fetch(url, request);
  };
}

describe.each([
  ['429', () => network.setMode('429')],
  ['500', () => network.setMode('down')],
  ['413', () => (a.send = async () => Response.json({ error: 'tooLarge' }, { status: 413 }))],
  ['an HTML 200', () => (a.send = async () => new Response('<html>Sign in to the Wi-Fi</html>'))],
])('when the answer is %s', (_, breakIt) => {
  beforeEach(async () => {
    await breakIt();
    await rename(a, 'Washing');
    await a.sync();
  });

  test('the change waits, and no error shows', () => {
    expect(a.app.sync.getState().waitingCount).toBe(1);
    expect(a.app.notices.getState().message).toBeNull();
  });

  test('the change survives a kill, and goes through afterwards', async () => {
    await a.restart();
    a.send = fetch;
    await network.setMode('working');

    await syncInTurn(a, b);

    expect(b.titles()).toEqual(['Washing']);
  });
});

test('a slow relay does not hold up the app', async () => {
  await network.setMode('slow');
  a.send = jest.fn(fetch);
  const round = a.sync().then(() => 'sync');
  await eventually(() => a.send.mock.calls.length > 0);

  const first = await Promise.race([round, a.app.tasks.add('Email').then(() => 'task')]);

  expect(first).toBe('task');
});

test('after a 409, the device pulls, merges and pushes again', async () => {
  await a.app.tasks.add('From A');
  duringNextPush(a, () => rename(b, 'From B').then(b.sync));

  await syncInTurn(a, b);

  expect([a.titles(), b.titles()]).toEqual([
    ['From B', 'From A'],
    ['From B', 'From A'],
  ]);
});

test('a reply lost after the relay stored the push makes no spare note', async () => {
  const editor = await a.app.notes.open('new');
  await editor.write('First');
  a.send = losingPushReplies;
  await a.sync();

  await editor.write('Second');
  a.send = fetch;
  await syncInTurn(a, b);

  expect(b.noteTexts()).toEqual(['Second']);
});

test('an edit made during a push is sent by the next round', async () => {
  await rename(a, 'Before');
  duringNextPush(a, () => rename(a, 'During'));

  await syncInTurn(a, a, b);

  expect(b.titles()).toEqual(['During']);
});

test('turning sync off during a push leaves it off', async () => {
  await rename(a, 'Washing');
  duringNextPush(a, a.app.sync.turnOff);

  await a.sync();

  expect(a.storage.rows('syncState')).toEqual([]);
});

test('after a crash between pages, the pull carries on to the whole archive', async () => {
  const [full] = await network.addPair(generatedArchive(450));
  const fresh = await network.addPhone();
  fresh.send = jest.fn(() => new Promise(() => {})).mockImplementationOnce(fetch);
  await fresh.app.sync.join(full.secretStore.secret);
  await eventually(() => fresh.send.mock.calls.length === 2);

  fresh.send = fetch;
  await fresh.restart();
  await fresh.sync();

  expect(archiveOf(fresh)).toEqual(archiveOf(full));
});

test('a wiped relay is sent everything again', async () => {
  network.context.store = createMemoryStore();
  const fresh = await network.addPhone();

  await a.sync();
  await fresh.app.join.restore(a.secretStore.secret);
  await fresh.sync();

  expect(fresh.titles()).toEqual(['Laundry']);
});

test('a relay restored from a backup is sent what it lost, even after others have pushed to it', async () => {
  const backup = await network.dumpRelay(a);
  await rename(a, 'After the backup');
  await a.sync();

  network.context.store = backup;
  await b.app.tasks.add('Email');
  await syncInTurn(b, a, b);

  expect(b.titles()).toEqual(['After the backup', 'Email']);
});

test('a relay restored from an older dump brings back no old draft and no deleted note', async () => {
  const [kept, deleted] = [await a.app.notes.open('new'), await a.app.notes.open('new')];
  await Promise.all([kept.write('Old draft'), deleted.write('Secret')]);
  await syncInTurn(a, b);
  const dump = await network.dumpRelay(a);
  await Promise.all([kept.write('Final'), deleted.remove()]);
  await syncInTurn(a, b);

  network.context.store = dump;
  await syncInTurn(b, a, b);

  expect([a.noteTexts(), b.noteTexts()]).toEqual([['Final'], ['Final']]);
});

test('blobs swapped between records are skipped, and the rest arrive', async () => {
  for (const title of ['One', 'Two', 'Three']) await a.app.tasks.add(title);
  b.send = tampering(({ records: [x, y, z], ...page }) => ({
    ...page,
    records: [{ ...x, blob: y.blob }, { ...y, blob: x.blob }, z],
  }));

  await syncInTurn(a, b);

  expect(b.titles()).toHaveLength(2);
});

test('a replayed old blob does not undo a newer edit', async () => {
  const { records } = network.context.store;
  const old = await records.listRecords(
    await records.findGroup(a.app.sync.getState().membership.groupId),
    0,
  );
  await rename(a, 'Washing');
  await syncInTurn(a, b);

  b.send = jest
    .fn(fetch)
    .mockImplementationOnce(tampering((page) => ({ ...page, records: old, cursor: randomUUID() })));
  await b.sync();

  expect(b.titles()).toEqual(['Washing']);
});

test('an app with a new record format pulls from the start', async () => {
  b.storage.sqlite.exec('DELETE FROM tasks; UPDATE syncState SET recordFormat = 0');

  await b.restart();
  await b.sync();

  expect(b.titles()).toEqual(['Laundry']);
});

test('notes that are too large for one batch together all arrive', async () => {
  const [, other] = await network.addPair({
    notes: Array.from({ length: 30 }, () => aNote({ body: '🌱'.repeat(20_000) })),
  });

  expect(other.noteTexts()).toHaveLength(30);
});

test('a record that is too large for the relay does not hold up the rest', async () => {
  const order = {
    id: 'open',
    taskIds: Array.from({ length: 30_000 }, () => randomUUID()),
    updatedAt: 1,
  };

  const [, other] = await network.addPair({ taskOrder: [order], notes: [aNote()] });

  expect(other.noteTexts()).toHaveLength(1);
});

describe('in a full group,', () => {
  beforeEach(async () => {
    const { records } = network.context.store;
    const group = await records.findGroup(a.app.sync.getState().membership.groupId);
    const full = {
      ...group,
      pushId: randomUUID(),
      pushNumber: group.pushNumber + 1,
      recordCount: 200_000,
    };
    await records.commitPush(group.pushId, full, []);
    await a.app.tasks.add('No room');
  });

  test('a new record does not hold back an edit', async () => {
    await rename(a, 'Washing');

    await syncInTurn(a, b);

    expect(b.titles()).toEqual(['Washing']);
  });

  test('the new record waits, and sync says why', async () => {
    await a.sync();

    expect(a.app.sync.getState()).toMatchObject({
      waitingCount: 1,
      lastRound: { name: 'relayFull' },
    });
  });
});

test('a round that does not finish is logged with its cause', async () => {
  await network.setMode('down');

  await a.sync();

  expect(console.warn).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ reason: 'unavailable' }),
  );
});

test('a round that storage refuses does not blame the relay', async () => {
  a.storage.refuseWrites();

  await a.sync();

  expect(a.app.sync.getState().lastRound.name).toBe('stuckHere');
});

test('a request for records is given the time that a full page takes at 128 kbit/s', async () => {
  const timeout = jest.spyOn(AbortSignal, 'timeout');

  await a.sync();

  const fullPageBits = 1.4e6 * 8;
  expect(timeout.mock.lastCall[0]).toBeGreaterThan((fullPageBits / 128_000) * 1000);
});
