import { noteSchema, type Note } from '@/domain/note/note';
import type { Sql } from './sql';
import { defineTable } from './table';

export const notesTable = defineTable<Note>({
  name: 'notes',
  columns: noteSchema.keyof().options,
});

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
