import { at, nextDay } from '@test/support/time';
import { parseEndTime } from '../endTime';

const read = (typed, context = {}) =>
  parseEndTime(typed, {
    startedAt: at('10:00:00'),
    now: nextDay('08:00:00'),
    hourCycle: 24,
    ...context,
  });

test.each([
  '14:30',
  '1430',
  '14.30',
  '14h30',
  '14 30',
  ' 2:30 pm ',
  '2:30PM',
  '2.30 p.m.',
  '１４：３０',
])('"%s" is half past two', (typed) => {
  expect(read(typed).value).toBe(at('14:30:00'));
});

test.each(['', 'soon', '24:00', '10:60', '13:00 pm', '10:5'])(
  '"%s" gets an example of a time',
  (typed) => {
    expect(read(typed).message).toBe('Type a time of day, such as 08:00.');
  },
);

test('a time earlier in the day than the start is on the next day', () => {
  expect(read('01:15').value).toBe(nextDay('01:15:00'));
});

test('on a 12-hour clock, a time with no AM or PM is the first such time after the start', () => {
  expect(read('2:30', { hourCycle: 12 }).value).toBe(at('14:30:00'));
});

test('the minute in which the block started is its start, and not a day later', () => {
  expect(read('10:00', { startedAt: at('10:00:40') }).value).toBe(at('10:00:40'));
});

test('at 12:00, 09:30 is refused as before the start', () => {
  expect(read('09:30', { now: at('12:00:00') }).message).toBe(
    'That time is before this block started. Choose one between 10:00 and now.',
  );
});

test('at 12:00, 12:30 is refused as still to come', () => {
  expect(read('12:30', { now: at('12:00:00') }).message).toBe(
    'That time is still to come. Choose one between 10:00 and now.',
  );
});
