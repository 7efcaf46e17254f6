// These look at the bytes of the database's files, which are what a device backup takes.

import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { deviceWith, generatedArchive } from '../support/archives';
import { createDevice } from '../support/device';
import { Storage } from '../support/fakes/storage';
import { launch, passTo } from '../support/headless';
import { anEndedBlock, aSavedTimer, aTask } from '../support/samples';
import { at } from '../support/time';
import { textOf } from '../support/transfers';

const SECRET = 'Nobody may read this';

let folder;
let device;

beforeEach(() => {
  folder = mkdtempSync(`${tmpdir()}/leeway-`);
  device = createDevice({ storage: new Storage(`${folder}/leeway.db`) });
});

afterEach(() => rmSync(folder, { recursive: true }));

function filesWithSecret() {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && readFileSync(`${folder}/${entry.name}`).includes(SECRET))
    .map((entry) => entry.name);
}

/** Each stores the secret as a user would, and returns the way to delete it. */
const KINDS = {
  async task({ tasks }) {
    await tasks.add(SECRET);
    const task = tasks.getState().open.at(-1);
    await tasks.saveTyped(task.id, { title: SECRET, firstMove: SECRET }, task);
    return () => tasks.remove(task);
  },
  async 'long note'({ notes }) {
    const note = await notes.open('new');
    for (const count of [1, 50, 900, 300]) await note.write(SECRET.repeat(count));
    return note.remove;
  },
  async block({ block, history }) {
    await block.start(aTask({ title: SECRET }), 25);
    const { id } = block.getState().live;
    await block.stop();
    await passTo(at('10:01:00'));
    return () => history.remove(id);
  },
  async 'saved timer'({ savedTimers }) {
    await savedTimers.keep(aSavedTimer({ name: SECRET }));
    return () => savedTimers.remove(savedTimers.getState().saved[0]);
  },
  async countdown({ countdowns }) {
    await countdowns.start(aSavedTimer({ name: SECRET }));
    return () => countdowns.dismiss(countdowns.getState().active[0].id);
  },
};

describe.each(Object.entries(KINDS))('a deleted %s', (_, store) => {
  test("leaves the database's files", async () => {
    const { app } = await launch(await deviceWith(generatedArchive(300), device));
    const remove = await store(app);
    expect(filesWithSecret()).toContain('leeway.db-wal');

    await remove();

    expect(filesWithSecret()).toEqual([]);
  });

  test('is in no export', async () => {
    const { app, exportFiles } = await launch(device);
    await (
      await store(app)
    )();

    await app.transfers.exportToFolder();

    expect(exportFiles.saved).toHaveLength(6);
    expect(exportFiles.saved.map(textOf).join()).not.toContain(SECRET);
  });
});

test("a deleted task's blocks stay in History under its title", async () => {
  const task = aTask({ title: 'Laundry' });
  const { app, storage } = await launch(
    await deviceWith({ tasks: [task], blocks: [anEndedBlock({ task })] }),
  );

  await app.tasks.remove(task);

  expect(storage.rows('blocks')).toMatchObject([{ taskTitle: 'Laundry' }]);
});

test('what was deleted in a version 5 database leaves its files at the update', async () => {
  const { sqlite } = device.storage;
  sqlite.exec(readFileSync('test/formats/1/database.sql', 'utf8'));
  sqlite.exec(`
    UPDATE tasks SET status = 'archived', title = '${SECRET}', firstMove = '${SECRET}';
    UPDATE blocks SET deletedAt = 1, taskTitle = '${SECRET}';
    UPDATE savedTimers SET deletedAt = 1, name = '${SECRET}';
    INSERT INTO countdowns VALUES ('id', '${SECRET}', 60, 'buzz', 1, 2, NULL, 3);
    UPDATE notes SET body = '${SECRET.repeat(5000)}';
    UPDATE notes SET body = '';`);
  expect(filesWithSecret()).toContain('leeway.db');

  await launch(device);

  expect(filesWithSecret()).toEqual([]);
});
