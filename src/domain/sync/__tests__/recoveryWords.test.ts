import { parseRecoveryWords, toRecoveryWords } from '../recoveryWords';

const secret = Uint8Array.from({ length: 16 }, (_, index) => index);
const words = toRecoveryWords(secret);

test.each([
  ['capitals and commas', words.join(', ').toUpperCase()],
  [
    'numbering on lines of their own',
    words.map((word, index) => `${index + 1}. ${word}`).join('\r\n'),
  ],
  ['extra spaces', `  ${words.join('   ')} `],
])('words typed with %s give the secret', (_, typed) => {
  expect(parseRecoveryWords(typed).value).toEqual(secret);
});

test('a mistyped word is named, with its place', () => {
  expect(parseRecoveryWords(words.with(4, 'tabel').join(' ')).message).toMatch(
    /^Word 5, “tabel”, is not a recovery word/,
  );
});

test('a missing word is noticed', () => {
  expect(parseRecoveryWords(words.slice(1).join(' ')).message).toBe(
    'That is 11 words. There should be 12.',
  );
});

test('words out of order are noticed', () => {
  expect(parseRecoveryWords(words.toReversed().join(' ')).message).toMatch(
    /Check each one, and their order/,
  );
});
