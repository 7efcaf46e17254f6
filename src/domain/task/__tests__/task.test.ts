import { aTask } from '@test/support/samples';
import { editRecord } from '../../record/record';
import { parseFirstMove, parseTitle, sortTasks } from '../task';

test('a pasted title loses its line breaks and stray spaces', () => {
  expect(parseTitle('  Call the\r\n  bank ').value).toBe('Call the bank');
});

test('a title of 200 emoji fits', () => {
  expect(parseTitle('🌱'.repeat(200)).ok).toBe(true);
});

test('a title of 201 characters is refused with the limit', () => {
  expect(parseTitle('a'.repeat(201)).message).toBe(
    'There is room for 200 characters here. Shorten it a little.',
  );
});

test('a blank first move is none', () => {
  expect(parseFirstMove('  ')).toEqual({ ok: true, value: null });
});

test('tasks missing from the order go at its end, oldest first', () => {
  const [a, b, c] = [1, 2, 3].map((createdAt) => aTask({ createdAt }));

  expect(sortTasks([b, a, c], [c.id])).toEqual([c, a, b]);
});

test('an edit is later than what it replaces, even on a slow clock', () => {
  expect(editRecord(aTask({ updatedAt: 5000 }), { title: 'New' }, 1000).updatedAt).toBe(5001);
});
