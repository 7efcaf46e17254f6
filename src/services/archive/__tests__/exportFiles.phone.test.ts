import { Directory, File, Paths } from 'expo-file-system';
import { phoneExportFiles } from '../exportFiles';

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
