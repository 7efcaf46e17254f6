import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { findNote, writeNote } from '@/data/notes';
import { previewOf, storedForm, type Note } from '@/domain/note/note';
import { isBlank } from '@/domain/text/input';
import type { StoreContext } from './context';
import type { Readable } from './readable';

interface OpenNoteState {
  body: string;
  /** False while storage has refused the text. */
  isSaved: boolean;
}

/** A note that is open in the editor. The list behind it is not reloaded for each keystroke. */
export interface OpenNote extends Readable<OpenNoteState> {
  id: string;
  write(body: string): Promise<boolean>;
  remove(): Promise<boolean>;
  /** Shows text that has arrived from elsewhere, unless something typed is still unsaved. */
  reload(): Promise<void>;
  /** For when the editor closes. A note that was emptied is deleted, and that can be undone. */
  finish(): Promise<void>;
}

export function createOpenNote(
  { db, save, stamp, notices }: StoreContext,
  { id, body: openedBody }: Pick<Note, 'id' | 'body'>,
  reloadList: () => Promise<void>,
): OpenNote {
  const store = createStore<OpenNoteState>(() => ({ body: openedBody, isSaved: true }));
  const inTurn = pLimit(1);
  /** The text that the editor last stored or was given. */
  let savedBody = openedBody;
  /** The text at its longest, which Undo brings back if the note is closed empty. */
  let fullBody = openedBody;

  /** Keystrokes that come during a save are all stored by the next one. */
  async function saveNewest(): Promise<boolean> {
    const { body } = store.getState();
    const isSaved =
      body === savedBody ||
      (await save((sql) => writeNote(sql, { id, body, replaces: savedBody }, stamp())));
    if (isSaved) savedBody = body;
    store.setState({ isSaved });
    return isSaved;
  }

  function write(body: string): Promise<boolean> {
    if (body.length >= fullBody.length && !isBlank(body)) fullBody = body;
    store.setState({ body });
    return inTurn(saveNewest);
  }

  async function putBack(body: string): Promise<boolean> {
    const saved = await write(body);
    await reloadList();
    return saved;
  }

  async function reload(): Promise<void> {
    const stored = await db.read((sql) => findNote(sql, id));
    const isNews = stored !== null && stored.body !== storedForm(savedBody);
    if (!isNews || store.getState().body !== savedBody) return;
    savedBody = fullBody = stored.body;
    store.setState({ body: stored.body });
  }

  return {
    ...store,
    id,
    write,
    async remove() {
      const { body, isSaved } = store.getState();
      fullBody = body;
      if (await write('')) return true;
      store.setState({ body, isSaved });
      return false;
    },
    reload: () => inTurn(reload),
    finish: () =>
      inTurn(async () => {
        const body = fullBody;
        if (isBlank(savedBody) && !isBlank(body)) {
          notices.offerUndo({
            text: `Deleted: ${previewOf(body).title}`,
            undo: () => putBack(body),
          });
        }
        await reloadList();
      }),
  };
}
