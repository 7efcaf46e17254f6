import { mergeNotes } from '@/domain/archive/merge';
import { archiveOf, deviceWith, generatedArchive } from '../support/archives';
import { createDevice } from '../support/device';
import { launch, passTo } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { anEndedBlock, aNote, aSavedTimer, aTask } from '../support/samples';
import { at } from '../support/time';
import { exportOf, fileNamed, importInto, withEdit, withListedEdit } from '../support/transfers';

const launchWith = async (archive) => launch(await deviceWith(archive));

async function merge(here, incoming) {
  const phone = await launchWith(here);
  const result = await importInto(phone, await exportOf(incoming));
  return { ...archiveOf(phone), result };
}

describe('merging', () => {
  const task = aTask({ title: 'Here', updatedAt: 2000 });

  test('loses nothing that was there', async () => {
    const here = generatedArchive(30);
    const before = archiveOf(await deviceWith(here));

    const after = await merge(here, generatedArchive(30));

    for (const table of ['tasks', 'blocks', 'notes'])
      expect(after[table]).toEqual(expect.arrayContaining(before[table]));
    expect(after.blocks).toHaveLength(60);
  });

  test.each([
    [1000, 'Here'],
    [3000, 'Imported'],
  ])('a version from %i against one from 2000 leaves "%s"', async (updatedAt, title) => {
    const { tasks } = await merge(
      { tasks: [task] },
      { tasks: [{ ...task, title: 'Imported', updatedAt }] },
    );

    expect(tasks).toMatchObject([{ title }]);
  });

  test('never deletes a task that is open here', async () => {
    const phone = await launchWith({ tasks: [task] });
    const files = await exportOf({ tasks: [{ ...task, status: 'done', updatedAt: 3000 }] });

    await importInto(
      phone,
      withListedEdit(files, 'tasks.json', (text) => text.replace('"done"', '"archived"')),
    );

    expect(phone.storage.rows('tasks')).toMatchObject([{ status: 'open' }]);
  });

  test('brings back a record deleted here, as a new edit', async () => {
    const block = { ...anEndedBlock(), updatedAt: 1000 };

    const { blocks } = await merge(
      { blocks: [{ ...block, deletedAt: 2000, updatedAt: 2000 }] },
      { blocks: [block] },
    );

    expect(blocks).toMatchObject([{ deletedAt: null, updatedAt: at('10:00:00') }]);
  });

  test("keeps a note's replaced text as a second note", async () => {
    const note = aNote({ body: 'Here', updatedAt: 2000 });

    const { notes } = await merge(
      { notes: [note] },
      { notes: [{ ...note, body: 'Imported', updatedAt: 3000 }] },
    );

    expect(notes.map(({ body }) => body).sort()).toEqual(['Here', 'Imported']);
  });

  test('keeps an imported text that loses to a later edit here, once however often it is imported', async () => {
    const note = aNote({ body: 'Here', edits: { here: 1 }, updatedAt: 3000 });
    const phone = await launchWith({ notes: [note] });
    const files = await exportOf({
      notes: [{ ...note, body: 'Imported', edits: { there: 1 }, updatedAt: 2000 }],
    });

    await importInto(phone, files);
    await importInto(phone, files);

    expect(phone.storage.rows('notes')).toMatchObject([{ body: 'Here' }, { body: 'Imported' }]);
  });

  test('does not make a copy again that was deleted on another device', async () => {
    const here = aNote({ body: 'Here', edits: { here: 1 }, updatedAt: 3000 });
    const imported = { ...here, body: 'Imported', edits: { there: 1 }, updatedAt: 2000 };
    const deletedCopy = { ...mergeNotes(here, imported).copy, body: '' };

    const { notes } = await merge({ notes: [here, deletedCopy] }, { notes: [imported] });

    expect(notes.map(({ body }) => body).sort()).toEqual(['', 'Here']);
  });

  test('gives a task that was renamed here the first move that was typed elsewhere', async () => {
    const { tasks } = await merge(
      { tasks: [{ ...task, title: 'Renamed', edits: { here: 1 } }] },
      { tasks: [{ ...task, firstMove: 'Open it', edits: { there: 1 }, updatedAt: 1000 }] },
    );

    expect(tasks).toMatchObject([{ title: 'Renamed', firstMove: 'Open it' }]);
  });

  test('names the saved timers left out beyond twelve, which are the least recently used', async () => {
    const eleven = Array.from({ length: 11 }, (_, index) =>
      aSavedTimer({ name: `Timer ${index}` }),
    );
    const incoming = [
      aSavedTimer({ name: 'Bread', lastUsedAt: 1 }),
      aSavedTimer({ name: 'Tea', lastUsedAt: 2 }),
    ];

    const { result } = await merge({ savedTimers: eleven }, { savedTimers: incoming });

    expect(result.imported).toContainEqual({
      name: 'saved-timers.json',
      noun: 'saved timer',
      changed: 1,
      copies: 0,
      timersLeftOut: ['Bread'],
    });
  });

  test('does not count a record that looks the same afterwards', async () => {
    const { result } = await merge({ tasks: [task] }, { tasks: [{ ...task, updatedAt: 3000 }] });

    expect(result.imported[0]).toMatchObject({ name: 'tasks.json', changed: 0 });
  });

  test('a second time changes nothing', async () => {
    const [note, deleted] = [aNote({ body: 'Here', updatedAt: 2000 }), aNote({ body: '' })];
    const phone = await launchWith({ notes: [note, deleted] });
    const files = await exportOf({
      notes: [
        { ...note, body: 'Imported', updatedAt: 3000 },
        { ...deleted, body: 'Back' },
      ],
    });
    await importInto(phone, files);
    const afterFirst = archiveOf(phone);

    await importInto(phone, files);

    expect(archiveOf(phone)).toEqual(afterFirst);
  });
});

describe('files as people keep them', () => {
  const withTask = () => exportOf({ tasks: [aTask()] });

  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['checksums in capitals', (text) => text.replace(/[0-9a-f]{64}/g, (sum) => sum.toUpperCase())],
  ])('a manifest re-saved with %s imports as before', async (_, resave) => {
    const phone = await launch();

    await importInto(phone, withEdit(await withTask(), 'manifest.json', resave));

    expect(phone.storage.rows('tasks')).toHaveLength(1);
  });

  test('files renamed by a download import as before', async () => {
    const phone = await launch();

    await importInto(
      phone,
      (await withTask()).map((file) => ({
        ...file,
        name: file.name.replace('.json', ' (1).json'),
      })),
    );

    expect(phone.storage.rows('tasks')).toHaveLength(1);
  });
});

describe('a file is rejected by name, with the archive left as it was, when it is', () => {
  const replaced = (text) => (files) => withEdit(files, 'tasks.json', () => text);

  test.each([
    [
      'edited by hand',
      (files) => withEdit(files, 'tasks.json', (text) => text.replace('First', 'Edited')),
      /does not match its checksum/,
    ],
    [
      'truncated',
      (files) => withEdit(files, 'tasks.json', (text) => text.slice(0, 120)),
      /cut short/,
    ],
    ['a zip', replaced('PK\x03\x04...'), /Unzip it/],
    [
      '60 MB of empty records',
      replaced(`{"kind":"tasks","formatVersion":2,"tasks":[${'{},'.repeat(20e6)}{}]}`),
      /more entries/,
    ],
    [
      'listed, with one record of 900,000 parts',
      (files) =>
        withListedEdit(files, 'tasks.json', (text) =>
          text.replace('"order": [', `"order": [{"taskIds":[${'{},'.repeat(9e5)}{}]}`),
        ),
      /at order\[0\]\.$/,
    ],
    ['empty', replaced(''), /cut short/],
    ['a spreadsheet', replaced('title,status\nFirst,open'), /not part of a Leeway export/],
    ["another app's JSON", replaced('{"todos": []}'), /not part of a Leeway export/],
    [
      'of an unknown kind',
      replaced('{"kind": "recipes", "formatVersion": 1}'),
      /not part of a Leeway export/,
    ],
    [
      'of a newer format',
      replaced('{"kind": "tasks", "formatVersion": 3}'),
      /newer version of Leeway/,
    ],
    [
      'wrong in its last record',
      (files) => withListedEdit(files, 'tasks.json', (text) => text.replace('"Second"', '""')),
      /at tasks\[1\]\.title/,
    ],
  ])('%s', async (_, spoil, reason) => {
    const phone = await launch();
    const files = await exportOf({
      tasks: [aTask({ title: 'First', createdAt: 1 }), aTask({ title: 'Second', createdAt: 2 })],
    });

    const { rejected } = await importInto(phone, spoil(files));

    expect(rejected).toEqual([{ name: 'tasks.json', reason: expect.stringMatching(reason) }]);
    expect(phone.storage.rows('tasks')).toEqual([]);
  });
});

test('a file over 64 MB is refused unread', async () => {
  const { app, exportFiles } = await launch();
  const read = jest.fn();
  jest
    .spyOn(exportFiles, 'pickFiles')
    .mockResolvedValue([{ name: 'film.mp4', size: 65 * 1024 * 1024, read }]);

  await app.transfers.importFromFiles();

  expect(app.transfers.getState().transfer.result.rejected).toEqual([
    { name: 'film.mp4', reason: 'It is larger than 64 MB.' },
  ]);
  expect(read).not.toHaveBeenCalled();
});

test('a file during which storage fills up goes in not at all', async () => {
  muteWarnings();
  const files = await exportOf(generatedArchive(3000));
  const phone = await launch();
  phone.storage.sqlite.exec('PRAGMA max_page_count = 60');

  const { rejected } = await importInto(phone, [
    fileNamed(files, 'blocks.json'),
    fileNamed(files, 'manifest.json'),
  ]);

  expect(rejected).toEqual([{ name: 'blocks.json', reason: expect.stringMatching(/free space/) }]);
  expect(phone.storage.rows('blocks')).toEqual([]);
});

test('importing 20,000 blocks makes at most 200 database calls', async () => {
  const files = await exportOf({ blocks: generatedArchive(20_000).blocks });
  const phone = await launch();
  const callsBefore = phone.storage.calls;

  await importInto(phone, files);

  expect(phone.storage.rows('blocks')).toHaveLength(20_000);
  expect(phone.storage.calls - callsBefore).toBeLessThanOrEqual(200);
});

describe('during an import that takes ten seconds,', () => {
  async function stopDuringImport() {
    const files = await exportOf({ blocks: generatedArchive(4000).blocks });
    const device = createDevice();
    const isStoring = () => phone.app.transfers.getState().transfer.step?.startsWith('Importing');
    device.services.yieldToScreen = async () =>
      isStoring() && new Promise((done) => setTimeout(done, 1000));
    const phone = await launch(device);
    await phone.app.block.start(aTask(), 25);
    void importInto(phone, files);
    await passTo(at('10:00:02.500'));
    void phone.app.block.stop();
    await passTo(at('10:00:03.500'));
    return phone;
  }

  test('Stop shows after the step that is under way, and not after the whole file', async () => {
    const { app } = await stopDuringImport();

    expect(app.block.getState().live).toMatchObject({
      state: 'stopping',
      endedAt: at('10:00:02.500'),
    });
  });

  test('Undo counts from its tap', async () => {
    const { app } = await stopDuringImport();

    await passTo(at('10:00:12.400'));
    void app.block.undoStop();
    await passTo(at('10:01:00'));

    expect(app.block.getState().live).toMatchObject({
      state: 'running',
      undoGaps: [{ lengthMs: 9900 }],
    });
  });

  test('the file still goes in whole', async () => {
    const { storage } = await stopDuringImport();

    await passTo(at('10:01:00'));

    expect(storage.rows('blocks')).toHaveLength(4001);
  });
});
