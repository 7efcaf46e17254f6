import { deviceWith, generatedArchive } from '../support/archives';
import { launch } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { aNote } from '../support/samples';

test('reloading the list of notes keeps it at the one page that was opened', async () => {
  const { app } = await launch(await deviceWith(generatedArchive(3000)));
  await app.notes.loadMore();

  await app.notes.reload();
  await app.notes.reload();

  expect(app.notes.getState().items).toHaveLength(30);
});

describe('an open note', () => {
  async function openNote() {
    const note = aNote({ body: 'Shopping' });
    const phone = await launch(await deviceWith({ notes: [note] }));
    const texts = () => phone.storage.rows('notes').map(({ body }) => body);
    return { ...phone, texts, editor: await phone.app.notes.open(note.id) };
  }

  test('saves only the newest of a hundred keystrokes that wait', async () => {
    const { editor, storage, texts } = await openNote();
    const callsBefore = storage.calls;

    await Promise.all(Array.from({ length: 100 }, (_, count) => editor.write(`Shopping ${count}`)));

    expect(texts()).toEqual(['Shopping 99']);
    expect(storage.calls - callsBefore).toBeLessThan(20);
  });

  test('that is deleted twice, because the first commit failed, is gone', async () => {
    muteWarnings();
    const { editor, storage, texts } = await openNote();
    storage.refuseNextCommit();
    await editor.remove();

    await editor.remove();

    expect(texts()).toEqual(['']);
  });

  test('keeps text that arrived before the editor could show it', async () => {
    const { editor, storage, texts } = await openNote();
    storage.sqlite.exec("UPDATE notes SET body = 'Milk'");

    await editor.write('Shopping list');

    expect(texts()).toEqual(['Shopping list', 'Milk']);
  });
});
