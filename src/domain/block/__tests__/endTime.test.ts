import { at, nextDay } from '@test/support/time';
import { parseEndTime } from '../endTime';

const read = (typed, context = {}) =>
  parseEndTime(typed, {
    startedAt: at('10:00:00'),
    nextStartedAt: null,
    now: at('08:00:00', 12),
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
  '١٤:٣٠',
  '2:30',
])('"%s" is half past two', (typed) => {
  expect(read(typed).value).toBe(at('14:30:00'));
});

test.each(['', 'soon', '24:00', '10:60', '13:00 pm', '10:5'])(
  '"%s" gets an example of a time',
  (typed) => {
    expect(read(typed).message).toBe('Type a time of day, such as 08:00.');
  },
);

test.each([
  ['16:05:30', '16:30', at('16:30:30')],
  ['09:00:30', '09:02', at('09:02:30')],
  ['10:00:40', '10:00', at('10:00:40')],
])("started %s, the end %s takes the start's seconds", (started, typed, end) => {
  expect(read(typed, { startedAt: at(started) }).value).toBe(end);
});

test("the start's seconds do not carry the end past now", () => {
  const context = { startedAt: at('16:05:30'), now: at('16:30:10') };

  expect(read('16:30', context).value).toBe(at('16:30:10'));
});

test("the start's seconds do not carry the end into the next block", () => {
  const context = { startedAt: at('16:05:30'), nextStartedAt: at('16:30:10') };

  expect(read('16:30', context).value).toBe(at('16:30:10'));
});

test('started 16:05 on a 24-hour clock, 5:30 is 17:30 that day', () => {
  expect(read('5:30', { startedAt: at('16:05:00') }).value).toBe(at('17:30:00'));
});

test('an hour with a leading zero is in the morning', () => {
  expect(read('01:15').value).toBe(nextDay('01:15:00'));
});

test('started 22:30, 0:45 is on the next day', () => {
  expect(read('0:45', { startedAt: at('22:30:00') }).value).toBe(nextDay('00:45:00'));
});

test('a block of twelve hours can be typed', () => {
  expect(read('22:00').value).toBe(at('22:00:00'));
});

test.each([
  ['14:03', '2 pm'],
  ['09:05', '9'],
  ['16:15', '16:10'],
  ['16:15', '14:15'],
])('started %s, %s is refused as before the start', (started, typed) => {
  expect(read(typed, { startedAt: at(started) }).message).toBe(
    `That time is before this block started, at ${started}.`,
  );
});

test('at 12:00, a time early that morning is refused as before the start', () => {
  expect(read('06:00', { now: at('12:00:00') }).message).toBe(
    'That time is before this block started, at 10:00.',
  );
});

test('at 12:00, 12:30 is refused as still to come', () => {
  expect(read('12:30', { now: at('12:00:00') }).message).toBe(
    'That time is still to come. It is 12:00.',
  );
});

test("an end after the next block's start is refused, naming that start", () => {
  expect(read('11:00', { nextStartedAt: at('10:30:00') }).message).toBe(
    'That time is after your next block started, at 10:30.',
  );
});

// The tests run in Berlin, where the hour from 02:00 comes twice on that day.
test.each([
  ['02:40 summer time', '2027-10-31T02:40+02:00', '02:15'],
  ['02:10 summer time', '2027-10-31T02:10+02:00', '02:45'],
  ['02:10 winter time', '2027-10-31T02:10+01:00', '02:45'],
])('when the clocks go back, a block from %s lasts its true 35 min', (_, started, typed) => {
  const startedAt = Date.parse(started);

  const end = read(typed, { startedAt, now: Date.parse('2027-11-02') });

  expect(end.value - startedAt).toBe(35 * 60_000);
});
