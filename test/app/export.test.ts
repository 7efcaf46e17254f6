import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { archiveOf, deviceWith, generatedArchive } from '../support/archives';
import { launch, launchWithBlock } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { anEndedBlock, aNote, aSavedTimer, aTask } from '../support/samples';
import { exportOf, fileNamed, importInto, textOf } from '../support/transfers';

test('an export is one file for each kind of record, and the manifest last', async () => {
  const files = await exportOf({});

  expect(files.map((file) => file.name)).toEqual([
    'tasks.json',
    'blocks.json',
    'saved-timers.json',
    'notes.json',
    'settings.json',
    'manifest.json',
  ]);
});

test('sha256sum agrees with the manifest on emoji and non-Latin text', async () => {
  const files = await exportOf({ tasks: [aTask({ title: '確定申告 🌱 שלום' })] });

  const printed = execFileSync('sha256sum', {
    input: fileNamed(files, 'tasks.json').bytes,
  }).toString();

  expect(JSON.parse(textOf(fileNamed(files, 'manifest.json'))).files).toContainEqual({
    name: 'tasks.json',
    sha256: printed.slice(0, 64),
  });
});

test('a note is exported with a readable date and its links', async () => {
  const note = aNote({ body: 'See https://example.org/a', updatedAt: Date.UTC(2027, 0, 8, 9) });

  const { notes } = JSON.parse(textOf(fileNamed(await exportOf({ notes: [note] }), 'notes.json')));

  expect(notes).toEqual([
    { ...note, updatedAt: '2027-01-08T09:00:00.000Z', links: ['https://example.org/a'] },
  ]);
});

test('the live block and the photo are never exported', async () => {
  const { app, exportFiles } = await launchWithBlock({ bgPhotoName: 'garden.jpg' });

  await app.transfers.exportToFolder();

  expect(exportFiles.saved.map(textOf).join()).not.toMatch(/Write the report|garden/);
});

test('a folder that cannot be written gets a message', async () => {
  muteWarnings();
  const { app, exportFiles } = await launch();
  jest.spyOn(exportFiles, 'pickFolder').mockRejectedValue(new Error('read-only'));

  await app.transfers.exportToFolder();

  expect(app.notices.getState().message).toBe(
    'The export could not be written there. Try another folder.',
  );
});

describe('with one damaged row,', () => {
  async function launchDamaged(damage) {
    muteWarnings();
    const device = await deviceWith({
      ...generatedArchive(30),
      taskOrder: [{ id: 'open', taskIds: [], updatedAt: 1 }],
      settings: [{ id: 'cueCeiling', value: 3, updatedAt: 1 }],
    });
    device.storage.sqlite.exec(`${damage} WHERE rowid = 1`);
    return launch(device);
  }

  test.each([
    "UPDATE blocks SET undoGaps = '[{'",
    'UPDATE blocks SET plannedSec = 0',
    'UPDATE blocks SET startedAt = 9e15',
  ])('the rest is exported, and the report says what was not: %s', async (damage) => {
    const { app, exportFiles } = await launchDamaged(damage);

    await app.transfers.exportToFolder();

    expect(JSON.parse(textOf(fileNamed(exportFiles.saved, 'blocks.json'))).blocks).toHaveLength(29);
    expect(app.transfers.getState().transfer.remarks).toEqual([
      { name: 'blocks.json', text: 'Left out: 1 record that could not be read.' },
    ]);
  });

  test.each(["'{'", "'9'"])('the ceiling %s reads as the initial one', async (value) => {
    const { app } = await launchDamaged(`UPDATE settings SET value = ${value}`);

    expect(app.settings.getState().cueCeiling).toBe(2);
  });

  test('a "Cue me at" with no time reads as none', async () => {
    const { app } = await launchDamaged("UPDATE settings SET id = 'timeCue', value = '{}'");

    expect(app.settings.getState().timeCue).toBeNull();
  });

  test.each(["'['", "'7'"])(
    'the order %s leaves the tasks in the order of their dates',
    async (value) => {
      const { app } = await launchDamaged(`UPDATE taskOrder SET taskIds = ${value}`);

      expect(app.tasks.getState().open.map((task) => task.createdAt)).toEqual([0, 1, 2, 3, 4]);
    },
  );
});

test('a file that is too large to import again is pointed out at the export', async () => {
  const notes = Array.from({ length: 850 }, () => aNote({ body: '🌱'.repeat(20_000) }));
  const { app } = await launch(await deviceWith({ notes }));

  await app.transfers.exportToFolder();

  expect(app.transfers.getState().transfer.remarks).toEqual([
    { name: 'notes.json', text: expect.stringMatching(/larger than 64 MB/) },
  ]);
});

test('any archive, exported and imported into a fresh install, comes back the same', () => {
  const text = (maxLength) => fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength });
  const updatedAt = fc.integer({ min: 0, max: 4e12 });
  const block = fc
    .record({
      startedAt: updatedAt,
      plannedSec: fc.integer({ min: 60, max: 14400 }),
      workedSec: fc.nat(200_000),
    })
    .chain((plan) =>
      fc
        .array(fc.record({ from: updatedAt, lengthMs: fc.nat(9999) }), { maxLength: 2 })
        .map((undoGaps) => ({ ...anEndedBlock(plan), undoGaps })),
    );
  const archives = fc.record({
    tasks: fc.array(
      fc
        .record({
          title: text(200),
          firstMove: fc.option(text(500)),
          status: fc.constantFrom('open', 'done'),
          edits: fc.constantFrom(null, { a1: 3, legacy: 1000 }),
          updatedAt,
        })
        .map(aTask),
    ),
    taskOrder: fc.array(
      fc.record({ id: fc.constant('open'), taskIds: fc.array(fc.uuid()), updatedAt }),
      { maxLength: 1 },
    ),
    blocks: fc.array(block),
    savedTimers: fc
      .uniqueArray(text(60), { maxLength: 12 })
      .map((names) => names.map((name) => aSavedTimer({ name }))),
    notes: fc.array(fc.record({ body: text(2000), updatedAt }).map(aNote)),
    settings: fc.subarray([
      { id: 'cueCeiling', value: 3, updatedAt: 1 },
      { id: 'runway', value: true, updatedAt: 2 },
      { id: 'theme', value: 'dark', updatedAt: 3 },
    ]),
  });

  const property = fc.asyncProperty(archives, async (archive) => {
    const fresh = await launch();

    await importInto(fresh, await exportOf(archive));

    expect(archiveOf(fresh)).toEqual(archiveOf(await deviceWith(archive)));
  });
  return fc.assert(property, { seed: 20270108, numRuns: 60 });
});

test('a ten-year archive comes through whole, and reports its progress on the way', async () => {
  const files = await exportOf(generatedArchive(30_000));
  const fresh = await launch();
  const steps = [];
  fresh.app.transfers.subscribe(({ transfer }) => steps.push(transfer));

  const { imported } = await importInto(fresh, files);

  expect(imported.map((file) => file.changed)).toEqual([5000, 30_000, 0, 1000, 0]);
  expect(steps).toContainEqual({
    stage: 'working',
    step: 'Importing blocks.json',
    share: expect.closeTo(0.5, 1),
  });
});
