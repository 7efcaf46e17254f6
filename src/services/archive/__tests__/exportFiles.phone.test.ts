import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteCachedExports, phoneExportFiles } from '../exportFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

test('an export is written into a new folder inside the picked one', async () => {
  pickDirectory.mockResolvedValue(Paths.document);

  const picked = await phoneExportFiles.pickFolder();
  picked.saveInNewFolder('Leeway', [{ name: 'tasks.json', bytes: new TextEncoder().encode('{}') }]);

  expect(new File(Paths.document, 'Leeway', 'tasks.json').textSync()).toBe('{}');
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s means that the user picked no folder',
  async (code) => {
    pickDirectory.mockRejectedValue(Object.assign(new Error(), { code }));

    expect(await phoneExportFiles.pickFolder()).toBeNull();
  },
);

describe('a shared file', () => {
  let copy;

  beforeEach(async () => {
    pickDirectory.mockResolvedValue(Paths.document);
    const picked = await phoneExportFiles.pickFolder();
    const bytes = new TextEncoder().encode('{}');
    const [saved] = picked.saveInNewFolder('Shared', [{ name: 'notes.json', bytes }]);
    await saved.share();
    copy = new File(shareAsync.mock.lastCall[0]);
  });

  afterEach(() => new Directory(Paths.document, 'Shared').delete());

  test('is handed over as a copy', () => {
    expect(copy.textSync()).toBe('{}');
  });

  test('leaves no copy after the next launch', () => {
    deleteCachedExports();

    expect(copy.exists).toBe(false);
  });

  test('stays in the picked folder', () => {
    deleteCachedExports();

    expect(new File(Paths.document, 'Shared', 'notes.json').exists).toBe(true);
  });
});
