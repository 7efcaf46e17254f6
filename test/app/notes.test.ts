import { deviceWith, generatedArchive } from '../support/archives';
import { launch } from '../support/headless';

test('reloading the list of notes keeps it at the one page that was opened', async () => {
  const { app } = await launch(await deviceWith(generatedArchive(3000)));
  await app.notes.loadMore();

  await app.notes.reload();
  await app.notes.reload();

  expect(app.notes.getState().items).toHaveLength(30);
});
