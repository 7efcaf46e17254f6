import { copyIfLost } from '@/domain/archive/merge';
import { storedForm, type Note } from '@/domain/note/note';
import { editCounted, firstVersion, type Stamp } from '@/domain/record/editCounts';
import type { Sql } from './sql';
import { defineSyncedTable } from './syncedTable';

export const notesTable = defineSyncedTable<Note>({
  name: 'notes',
  columns: ['id', 'body', 'updatedAt', 'edits'],
  jsonColumns: ['edits'],
  deletion: { isDeleted: (note) => note.body === '', blanks: {} },
});

export async function findNote(sql: Sql, id: string): Promise<Note | null> {
  const [note] = await notesTable.findByIds(sql, [id]);
  return note ?? null;
}

/**
 * `replaces` is the text that the editor last saw. If other text has been stored since, it is kept
 * as a separate note.
 */
export async function writeNote(
  sql: Sql,
  { id, body, replaces }: { id: string; body: string; replaces: string },
  stamp: Stamp,
): Promise<void> {
  const stored = await findNote(sql, id);
  const text = { body: storedForm(body) };
  const written = stored
    ? editCounted(stored, text, stamp)
    : { id, ...text, ...firstVersion(stamp) };
  await notesTable.save(sql, [written]);
  if (stored && stored.body !== replaces) await addCopies(sql, [copyIfLost(stored, written)]);
}

/** Stores the copies whose ids are unknown, so that a deleted one stays gone. Returns how many. */
export async function addCopies(sql: Sql, candidates: (Note | undefined)[]): Promise<number> {
  const copies = candidates.filter((copy) => copy !== undefined);
  if (copies.length === 0) return 0;
  const known = await notesTable.findByIds(
    sql,
    copies.map(({ id }) => id),
  );
  const unknown = copies.filter((copy) => !known.some(({ id }) => id === copy.id));
  await notesTable.save(sql, unknown);
  return unknown.length;
}

/** A page of notes, last edited first, that carries on from `last`. */
export function listNotes(sql: Sql, last: Note | undefined, limit: number): Promise<Note[]> {
  return notesTable.select(
    sql,
    "WHERE body <> '' AND (updatedAt, id) < (?, ?) ORDER BY updatedAt DESC, id DESC LIMIT ?",
    [last?.updatedAt ?? Number.MAX_SAFE_INTEGER, last?.id ?? '', limit],
  );
}

export function listNoteIds(sql: Sql): Promise<string[]> {
  return notesTable.selectIds(sql, "WHERE body <> '' ORDER BY updatedAt, id");
}
