import { aNote } from '@test/support/samples';
import { descendsFrom } from '../../record/editCounts';
import { bringBack } from '../importMerge';
import { mergeNotes } from '../merge';

const milk = aNote({ body: 'Milk', edits: { a: 3, b: 1 }, updatedAt: 2000 });
const eggs = { ...milk, body: 'Eggs', edits: { a: 1, b: 2 }, updatedAt: 1000 };

test('the winner of a conflict takes the higher of each count', () => {
  expect(mergeNotes(milk, eggs).record).toMatchObject({ body: 'Milk', edits: { a: 3, b: 2 } });
});

test('both devices make the same of a conflict, its copy included', () => {
  expect(mergeNotes(milk, eggs)).toEqual(mergeNotes(eggs, milk));
});

test('a record that an import brings back descends from its deletion', () => {
  const deleted = { ...milk, body: '' };

  const back = bringBack(deleted, eggs, { installId: 'c', now: 500 });

  expect(descendsFrom(back, deleted)).toBe(true);
});
