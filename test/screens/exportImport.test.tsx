import { aNote, aTask } from '../support/samples';
import { exportOf, withEdit } from '../support/transfers';
import { openLeeway, screen, tap } from '../support/user';

let device;
let files;

beforeEach(async () => {
  files = await exportOf({
    tasks: [aTask({ title: 'Laundry' })],
    notes: [aNote({ body: 'Buy soap' })],
  });
  device = await openLeeway();
  await tap('Settings');
  await tap('Export and import');
});

async function importFiles(picked) {
  device.exportFiles.toPick = picked;
  await tap('Import files');
}

test('an export names its dated folder', async () => {
  await tap('Export to a folder');

  expect(screen.getByText(/Leeway 2027-01-08 10-00-00/)).toBeOnTheScreen();
});

test('each exported file can be shared', async () => {
  await tap('Export to a folder');

  await tap('Share notes.json');

  expect(device.exportFiles.shared).toEqual(['notes.json']);
});

test('one file edited by hand is rejected by name, and the others come in', async () => {
  await importFiles(withEdit(files, 'notes.json', (text) => text.replace('soap', 'milk')));

  expect(screen.root).toHaveTextContent(
    /Not imported\s*notes\.json\s*It does not match its checksum/,
  );
  expect(screen.getByText('1 task')).toBeOnTheScreen();
});

test('an imported task is on the Launchpad at once', async () => {
  await importFiles(files);

  await tap('Close');
  await tap('Now');

  expect(screen.getByText('Laundry')).toBeOnTheScreen();
});

test('without the manifest nothing is imported, and the message asks for it', async () => {
  await importFiles(files.filter((file) => file.name !== 'manifest.json'));

  expect(screen.getByText(/Pick manifest\.json together with the other files/)).toBeOnTheScreen();
  expect(device.storage.rows('tasks')).toEqual([]);
});

test.each([
  ['all but notes.json', (name) => name !== 'notes.json', /also has notes\.json\./],
  ['only the manifest', (name) => name === 'manifest.json', /also has tasks\.json, blocks\.json,/],
])('with %s picked, the report names the files still to pick', async (_, isPicked, names) => {
  await importFiles(files.filter((file) => isPicked(file.name)));

  expect(screen.getByText(names)).toBeOnTheScreen();
});

test('a report is gone when the sheet is next opened', async () => {
  await importFiles(files);

  await tap('Close');
  await tap('Export and import');

  expect(screen.queryByText('Imported')).toBeNull();
});

test.each(['Export to a folder', 'Import files'])(
  'cancelling the picker of "%s" leaves the sheet as it was',
  async (button) => {
    device.exportFiles.picksFolder = false;

    await tap(button);

    expect(screen.getByLabelText(button)).toBeOnTheScreen();
    expect(screen.queryByText(/Exported|imported|could not/i)).toBeNull();
  },
);
