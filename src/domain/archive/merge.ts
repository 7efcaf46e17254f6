// How two versions of a record become one. Sync and import both go by these rules, and each gives
// the same result whichever of the two versions a device holds.

import { v5 as uuidFromName } from 'uuid';
import type { Note } from '../note/note';
import { descendsFrom, highestCounts, type CountedRecord } from '../record/editCounts';
import type { StoredRecord } from '../record/record';
import { DELETED, type Task, type TaskText } from '../task/task';

export interface Merged<T> {
  record: T;
  /** A note that holds the text which lost a conflict. */
  copy?: Note;
}

/** For records with no text to lose. */
export function mergeByTime<T extends StoredRecord>(a: T, b: T): Merged<T> {
  return { record: laterFirst(a, b)[0] };
}

export function mergeNotes(a: Note, b: Note): Merged<Note> {
  return mergeCounted(a, b, (winner, loser) => ({
    record: winner,
    copy: copyIfLost(loser, winner),
  }));
}

export function copyIfLost(loser: Note, winner: Note): Note | undefined {
  return winner.body.includes(loser.body) ? undefined : copyOf(loser, loser.body);
}

export function mergeTasks(a: Task, b: Task): Merged<Task> {
  return mergeCounted(a, b, (winner, loser) => {
    if (loser.status === DELETED) return { record: winner };
    const record =
      winner.status === DELETED
        ? winner
        : { ...winner, firstMove: winner.firstMove ?? loser.firstMove };
    const keepsFirstMove = loser.firstMove === null || loser.firstMove === record.firstMove;
    if (loser.title === record.title && keepsFirstMove) return { record };
    return { record, copy: copyOf(loser, describeTask(loser)) };
  });
}

/**
 * The text to store when an editor is saved, given what the user had `seen`. The stored task may
 * have changed meanwhile: a field that they left alone keeps that change, and any other is copied.
 */
export function mergeTypedText(stored: Task, typed: TaskText, seen: TaskText): Merged<TaskText> {
  if (stored.status === DELETED) return { record: typed };
  const record = {
    title: typed.title === seen.title ? stored.title : typed.title,
    firstMove: typed.firstMove === seen.firstMove ? stored.firstMove : typed.firstMove,
  };
  const isLost = (field: keyof TaskText): boolean =>
    ![null, seen[field], record[field]].includes(stored[field]);
  return isLost('title') || isLost('firstMove')
    ? { record, copy: copyOf(stored, describeTask(stored)) }
    : { record };
}

export function isSameVersion(a: StoredRecord, b: StoredRecord): boolean {
  return a === b || (a.updatedAt === b.updatedAt && canonicalText(a) === canonicalText(b));
}

/** Whether two versions differ only in when and where they were edited. */
export function looksTheSame(a: StoredRecord, b: StoredRecord): boolean {
  const unversioned = { updatedAt: 0, edits: null };
  return isSameVersion({ ...a, ...unversioned }, { ...b, ...unversioned });
}

function mergeCounted<T extends CountedRecord>(
  a: T,
  b: T,
  resolveConflict: (winner: T, loser: T) => Merged<T>,
): Merged<T> {
  if (isSameVersion(a, b) || descendsFrom(a, b)) return { record: a };
  if (descendsFrom(b, a)) return { record: b };
  const [winner, loser] = laterFirst(a, b);
  return resolveConflict({ ...winner, edits: highestCounts(a, b) }, loser);
}

function laterFirst<T extends StoredRecord>(a: T, b: T): [T, T] {
  const isLater =
    a.updatedAt === b.updatedAt ? canonicalText(a) > canonicalText(b) : a.updatedAt > b.updatedAt;
  return isLater ? [a, b] : [b, a];
}

function canonicalText(record: StoredRecord): string {
  return JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** It is made from the losing version alone, so every device that meets the conflict makes the same. */
function copyOf(loser: StoredRecord, body: string): Note {
  const id = uuidFromName(`${loser.updatedAt} ${JSON.stringify(body)}`, loser.id);
  return { id, body, edits: { copy: 1 }, updatedAt: loser.updatedAt };
}

function describeTask({ title, firstMove }: Task): string {
  return [
    `Another version of a task: ${title}`,
    ...(firstMove === null ? [] : [`First move: ${firstMove}`]),
    '',
    'The task was changed in two places, so Leeway kept this version as a note.',
  ].join('\n');
}
