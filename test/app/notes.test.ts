import { deviceWith, generatedArchive } from '../archives';
import { launch } from '../headless';

test('typing in a note keeps the list at the one page that was opened', async () => {
  const { app } = await launch(await deviceWith(generatedArchive(3000)));
  await app.notes.loadMore();
  const note = await app.notes.open('new');

  for (const text of ['A', 'An', 'An idea']) await note.write(text);

  expect(app.notes.getState().items).toHaveLength(30);
});
