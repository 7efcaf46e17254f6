import { findNote, listNotes } from '@/data/notes';
import type { Note } from '@/domain/note/note';
import type { StoreContext } from './context';
import { createOpenNote, type OpenNote } from './openNote';
import { createPagedList, type PagedList } from './pagedList';

export interface NoteStore extends PagedList<Note> {
  /** An id that is not stored opens a new note, which is stored once it has text. */
  open(id: string): Promise<OpenNote>;
  close(note: OpenNote): Promise<void>;
}

export function createNoteStore(context: StoreContext): NoteStore {
  const { db, services } = context;
  const list = createPagedList(db, listNotes);
  const openNotes = new Set<OpenNote>();

  return {
    ...list,
    async reload() {
      await Promise.all([list, ...openNotes].map((store) => store.reload()));
    },
    async open(id) {
      const stored = await db.read((sql) => findNote(sql, id));
      const note = createOpenNote(
        context,
        stored ?? { id: services.newId(), body: '' },
        list.reload,
      );
      openNotes.add(note);
      return note;
    },
    close(note) {
      openNotes.delete(note);
      return note.finish();
    },
  };
}
