import { archiveOf } from '../support/archives';
import { anEndedBlock, aNote, aTask } from '../support/samples';
import { retypeTask } from '../support/taskEditor';
import { createNetwork, eventually, offline, syncInTurn } from './network';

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
  const away = await addThird(-60_000);
  await retypeTask(away, laundry.id, { title: 'Laundry today', firstMove: null });
  await a.app.tasks.remove(laundry);

  await syncInTurn(a, away, a);

  expect([a.titles(), away.titles()]).toEqual([['Email'], ['Email']]);
});

test('a task edited after it was deleted elsewhere comes back, as the later change', async () => {
  const away = await addThird(60_000);
  await a.app.tasks.remove(laundry);
  await retypeTask(away, laundry.id, { title: 'Laundry today', firstMove: null });

  await syncInTurn(a, away, a);

  expect(a.titles()).toEqual(['Laundry today', 'Email']);
});

test('a first move typed on one device survives a rename on the other', async () => {
  await retypeTask(a, laundry.id, { title: 'Laundry', firstMove: 'Find the basket' });
  const later = await addThird(60_000);
  await retypeTask(later, laundry.id, { title: 'Washing', firstMove: null });

  await syncInTurn(a, later, a);

  expect(a.app.tasks.getState().open[0]).toMatchObject({
    title: 'Washing',
    firstMove: 'Find the basket',
  });
});

test('a device that rejoins takes 20 edited notes and a deletion, and adds nothing', async () => {
  const notes = Array.from({ length: 21 }, (_, index) => aNote({ body: `Draft ${index}` }));
  const [stays, leaves] = await network.addPair({ notes });
  await leaves.app.sync.turnOff();
  for (const [index, { id }] of notes.entries()) {
    await (await stays.app.notes.open(id)).write(index === 0 ? '' : `Fixed ${index}`);
  }
  await stays.sync();

  await leaves.app.sync.join(stays.secretStore.secret);
  await leaves.sync();

  expect(leaves.noteTexts()).toEqual(Array(20).fill(expect.stringMatching(/^Fixed/)));
});

describe('after a task was added while a clock read 2099, the next', () => {
  beforeEach(async () => {
    const wrong = await addThird(Date.UTC(2099, 0) - Date.now());
    await wrong.app.tasks.add('From 2099');
    await syncInTurn(wrong, a);
    await a.app.tasks.add('From today');
  });

  test('is dated today', () => {
    expect(a.storage.rows('tasks').at(-1).createdAt).toBeLessThanOrEqual(Date.now());
  });

  test('still goes at the end', () => {
    expect(a.titles().slice(-2)).toEqual(['From 2099', 'From today']);
  });
});

test('the order of tasks syncs, and a task that it does not name goes at its end', async () => {
  await a.app.tasks.move(email.id, 0);
  await b.app.tasks.add('Dishes');

  await syncInTurn(a, b);

  expect(b.titles()).toEqual(['Email', 'Laundry', 'Dishes']);
});

test('an edit from a device whose clock is a day behind is not lost', async () => {
  await retypeTask(a, laundry.id, { title: 'Laundry today', firstMove: null });
  await a.sync();
  const slow = await addThird(-86_400_000);

  await retypeTask(slow, laundry.id, { title: 'Laundry tomorrow', firstMove: null });
  await syncInTurn(slow, a);

  expect(a.titles()[0]).toBe('Laundry tomorrow');
});

test('two edits with the same time end the same way on both devices', async () => {
  const fast = await addThird(86_400_000);
  await retypeTask(fast, laundry.id, { title: 'From tomorrow', firstMove: null });
  await syncInTurn(fast, a, b);
  await retypeTask(a, laundry.id, { title: 'On A', firstMove: null });
  await retypeTask(b, laundry.id, { title: 'On B', firstMove: null });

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

  test('that is deleted later than an edit made apart is gone, and the edit is kept as a copy', async () => {
    const fast = await addThird(60_000);
    await write(b, 'Eggs');
    await write(fast, '');

    await syncInTurn(fast, b, fast);

    expect(fast.storage.rows('notes')).toMatchObject([{ id: note.id, body: '' }, { body: 'Eggs' }]);
  });

  test('edited on a phone that was restored from its own backup, before it pulls, keeps both texts', async () => {
    const backup = a.backUp();
    await write(a, "A week's writing");
    await a.sync();

    a.send = offline;
    await a.restoreFrom(backup);
    await write(a, 'New edit');
    a.send = fetch;
    await syncInTurn(a, b);

    expect(b.noteTexts()).toEqual(["A week's writing", 'New edit']);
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

describe('a first move that is saved from an editor that was open during a pull', () => {
  async function saveAfter(changeElsewhere) {
    await retypeTask(b, laundry.id, changeElsewhere);
    await syncInTurn(b, a);
    await a.app.tasks.saveTyped(laundry.id, { title: 'Laundry', firstMove: 'Mine' }, laundry);
  }

  test("leaves the other device's new title", async () => {
    await saveAfter({ title: 'Washing' });

    expect(a.app.tasks.getState().open[0]).toMatchObject({ title: 'Washing', firstMove: 'Mine' });
    expect(a.noteTexts()).toEqual(['Shopping']);
  });

  test("keeps the other device's first move as a note", async () => {
    await saveAfter({ firstMove: 'Theirs' });

    expect(a.noteTexts()).toContainEqual(expect.stringContaining('First move: Theirs'));
  });
});

test('a live block that a pull ends keeps no first move', async () => {
  await a.app.block.start({ ...laundry, firstMove: 'Find the basket' }, 25);
  const { id } = a.app.block.getState().live;
  const other = await network.addPhone({
    blocks: [{ ...anEndedBlock(), id, updatedAt: Date.now() + 1000 }],
  });
  await other.app.sync.join(a.secretStore.secret);

  await syncInTurn(other, a);

  expect(a.storage.rows('blocks')).toMatchObject([{ state: 'ended', firstMove: null }]);
});
