import { parseTimerLength } from '../timer';

const read = (hours, minutes, seconds) => parseTimerLength({ hours, minutes, seconds });

test.each([
  [['', '', '1'], 1],
  [['', ' 90 ', ''], 5400],
  [['1', '05', '30'], 3930],
  [['24', '', ''], 86400],
])('%j is %i seconds', (parts, lengthSec) => {
  expect(read(...parts).value).toBe(lengthSec);
});

test.each([
  [['', '0', ''], 'Choose a length of at least one second.'],
  [['24', '', '1'], 'Choose a length of 24 hours or less.'],
  [['99999999999999999999', '', ''], 'Choose a length of 24 hours or less.'],
  [['1.5', '', ''], 'Use whole numbers for the hours, minutes and seconds.'],
])('%j gets the line "%s"', (parts, message) => {
  expect(read(...parts).message).toBe(message);
});

test('400 digits of hours are too long, like any other length over a day', () => {
  expect(parseTimerLength({ hours: '9'.repeat(400), minutes: '', seconds: '' }).message).toBe(
    'Choose a length of 24 hours or less.',
  );
});

test("a length can be typed in another script's digits", () => {
  expect(parseTimerLength({ hours: '', minutes: '९', seconds: '٣٠' }).value).toBe(570);
});
