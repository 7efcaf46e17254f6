import { archiveOf } from '../support/archives';
import { aNote, aTask } from '../support/samples';
import { createNetwork, eventually, syncInTurn } from './network';

const [laundry, email] = [
  aTask({ title: 'Laundry', createdAt: 1, updatedAt: 1 }),
  aTask({ title: 'Email', createdAt: 2, updatedAt: 2 }),
];
const note = aNote({ body: 'Shopping', updatedAt: 1 });

let network;
let a;
let b;

beforeEach(async () => {
  network = await createNetwork();
  [a, b] = await network.addPair({ tasks: [laundry, email], notes: [note] });
});

const write = async (phone, body) => (await phone.app.notes.open(note.id)).write(body);

async function addThird(clockAheadMs) {
  const phone = await network.addPhone({}, clockAheadMs);
  await phone.app.sync.join(a.secretStore.secret);
  await phone.sync();
  return phone;
}

test('a task deleted while the other device is offline stays deleted on both', async () => {
  const offline = await addThird(-60_000);
  await offline.app.tasks.edit(laundry.id, { title: 'Laundry today', firstMove: null });
  await a.app.tasks.remove(laundry);

  await syncInTurn(a, offline, a);

  expect([a.titles(), offline.titles()]).toEqual([['Email'], ['Email']]);
});

test('a task edited after it was deleted elsewhere comes back, as the later change', async () => {
  const offline = await addThird(60_000);
  await a.app.tasks.remove(laundry);
  await offline.app.tasks.edit(laundry.id, { title: 'Laundry today', firstMove: null });

  await syncInTurn(a, offline, a);

  expect(a.titles()).toEqual(['Laundry today', 'Email']);
});

test('the order of tasks syncs, and a task that it does not name goes at its end', async () => {
  await a.app.tasks.move(email.id, 0);
  await b.app.tasks.add('Dishes');

  await syncInTurn(a, b);

  expect(b.titles()).toEqual(['Email', 'Laundry', 'Dishes']);
});

test('an edit from a device whose clock is a day behind is not lost', async () => {
  await a.app.tasks.edit(laundry.id, { title: 'Laundry today', firstMove: null });
  await a.sync();
  const slow = await addThird(-86_400_000);

  await slow.app.tasks.edit(laundry.id, { title: 'Laundry tomorrow', firstMove: null });
  await syncInTurn(slow, a);

  expect(a.titles()[0]).toBe('Laundry tomorrow');
});

test('two edits with the same time end the same way on both devices', async () => {
  const fast = await addThird(86_400_000);
  await fast.app.tasks.edit(laundry.id, { title: 'From tomorrow', firstMove: null });
  await syncInTurn(fast, a, b);
  await a.app.tasks.edit(laundry.id, { title: 'On A', firstMove: null });
  await b.app.tasks.edit(laundry.id, { title: 'On B', firstMove: null });

  await syncInTurn(a, b, a);

  expect(archiveOf(a)).toEqual(archiveOf(b));
});

test('the gap and the runway sync, while the ceiling and the theme stay on their device', async () => {
  await a.app.settings.change({ ringAgainMin: 15, runway: true, cueCeiling: 4, theme: 'dark' });

  await syncInTurn(a, b);

  expect(b.app.settings.getState()).toMatchObject({
    ringAgainMin: 15,
    runway: true,
    cueCeiling: 2,
    theme: 'system',
  });
});

test('a saved timer syncs', async () => {
  await a.app.savedTimers.keep({ name: 'Tea', lengthSec: 180, sound: 'buzz' });

  await syncInTurn(a, b);

  expect(b.app.savedTimers.getState().saved).toMatchObject([{ name: 'Tea', lengthSec: 180 }]);
});

test('the live block stays on its device', async () => {
  await a.app.block.start(laundry, 25);

  await syncInTurn(a, b);

  expect(b.storage.rows('blocks')).toEqual([]);
});

test('a block that a late Undo on the watch reopens no longer waits to be sent', async () => {
  const block = {
    id: laundry.id,
    task: laundry,
    plannedSec: 1500,
    countsFrom: Date.now() - 90_000,
  };
  a.watch.deliver(a.watch.tap('stopBlock', { block, at: Date.now() - 60_000 }));
  await eventually(() => a.storage.rows('outbox').length === 1);

  a.watch.deliver(a.watch.tap('undoStop', { block, at: Date.now() - 55_000 }));
  await eventually(() => a.app.block.getState().live);

  expect(a.storage.rows('outbox')).toEqual([]);
});

describe('a note', () => {
  test('edited on one device after the other stays one note', async () => {
    await write(a, 'Milk');
    await syncInTurn(a, b);
    await write(b, 'Eggs');

    await syncInTurn(b, a);

    expect(a.noteTexts()).toEqual(['Eggs']);
  });

  test('edited on both keeps the losing text as a second note', async () => {
    await write(a, 'Milk');
    await write(b, 'Eggs');

    await syncInTurn(a, b, a);

    expect([a.noteTexts(), b.noteTexts()]).toEqual([
      ['Eggs', 'Milk'],
      ['Eggs', 'Milk'],
    ]);
  });

  test('with an unsent edit outlives a later deletion', async () => {
    const fast = await addThird(60_000);
    await write(b, 'Eggs');
    await write(fast, '');

    await syncInTurn(fast, b, fast);

    expect(fast.storage.rows('notes')).toMatchObject([{ id: note.id, body: 'Eggs' }]);
  });

  test('that is open on both, with a line added in turn, stays one note with every line', async () => {
    const editors = [await a.app.notes.open(note.id), await b.app.notes.open(note.id)];

    for (let turn = 0; turn < 4; turn++) {
      const editor = editors[turn % 2];
      await editor.write(`${editor.getState().body}\n${turn}`);
      await syncInTurn(a, b, a);
    }

    expect(b.noteTexts()).toEqual(['Shopping\n0\n1\n2\n3']);
  });
});
