import { rescueText, storedForm, type Note } from '@/domain/note/note';
import { nextUpdatedAt } from '@/domain/record/record';
import type { Instant } from '@/domain/time/time';
import type { Sql } from './sql';
import { defineSyncedTable } from './syncedTable';

export const notesTable = defineSyncedTable<Note>({
  name: 'notes',
  columns: ['id', 'body', 'updatedAt'],
});

export async function findNote(sql: Sql, id: string): Promise<Note | null> {
  const [note] = await notesTable.findByIds(sql, [id]);
  return note ?? null;
}

/** `replaces` is the text that the writer saw. Any other text that is stored by now is kept too. */
export async function writeNote(
  sql: Sql,
  { id, body, replaces }: { id: string; body: string; replaces: string },
  newId: () => string,
  now: Instant,
): Promise<void> {
  const stored = await findNote(sql, id);
  const written = {
    id,
    body: storedForm(body),
    updatedAt: nextUpdatedAt(stored?.updatedAt ?? 0, now),
  };
  const rescued = stored && stored.body !== replaces ? rescueText(stored, written, newId, now) : [];
  await notesTable.save(sql, [written, ...rescued]);
}

/** A page of notes, last edited first, that carries on from `last`. */
export function listNotes(sql: Sql, last: Note | undefined, limit: number): Promise<Note[]> {
  return notesTable.select(
    sql,
    "WHERE body <> '' AND (updatedAt, id) < (?, ?) ORDER BY updatedAt DESC, id DESC LIMIT ?",
    [last?.updatedAt ?? Number.MAX_SAFE_INTEGER, last?.id ?? '', limit],
  );
}

/** Those of these notes that wait to be sent to the user's other devices. */
export function findUnsentNotes(sql: Sql, ids: string[]): Promise<Note[]> {
  return notesTable.select(
    sql,
    `WHERE id IN (SELECT value FROM json_each(?))
     AND EXISTS (SELECT 1 FROM outbox WHERE type = 'notes' AND outbox.id = notes.id)`,
    [JSON.stringify(ids)],
  );
}

export function listAllNotes(sql: Sql): Promise<Note[]> {
  return notesTable.select(sql, "WHERE body <> '' ORDER BY updatedAt, id");
}
