import { listNotes, notesTable } from '@/data/notes';
import { rescueText, type Note } from '@/domain/note/note';
import { nextUpdatedAt } from '@/domain/record/record';
import { createPagedList, type PagedList } from './pagedList';
import type { StoreContext } from './context';

/** A note that is open in the editor. The list behind it is not reloaded for each keystroke. */
export interface OpenNote {
  id: string;
  body: string;
  write(body: string): Promise<boolean>;
  remove(): Promise<boolean>;
}

export interface NoteStore extends PagedList<Note> {
  /** An id that is not stored opens a new note, which is stored once it has text. */
  open(id: string): Promise<OpenNote>;
}

export function createNoteStore({ services, db, save, notices }: StoreContext): NoteStore {
  const { clock, newId } = services;
  const list = createPagedList(db, listNotes);

  async function open(wantedId: string): Promise<OpenNote> {
    const [opened] = await db.read((sql) => notesTable.findByIds(sql, [wantedId]));
    const id = opened?.id ?? newId();
    let lastSeen = opened?.body ?? '';

    function write(typed: string): Promise<boolean> {
      const body = typed.trim() === '' ? '' : typed;
      return save(async (sql) => {
        const now = clock.now();
        const [stored] = await notesTable.findByIds(sql, [id]);
        const written = { id, body, updatedAt: nextUpdatedAt(stored?.updatedAt ?? 0, now) };
        // Another device's text may have arrived since the editor last looked.
        const rescued =
          stored && stored.body !== lastSeen ? rescueText(stored, written, newId, now) : [];
        await notesTable.save(sql, [written, ...rescued]);
        lastSeen = body;
      });
    }

    async function remove(): Promise<boolean> {
      const removed = lastSeen;
      const saved = await write('');
      if (saved) notices.offerUndo('Note deleted', () => write(removed).then(list.reload));
      return saved;
    }

    return { id, body: lastSeen, write, remove };
  }

  return { ...list, open };
}
