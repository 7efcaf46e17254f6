import { at, nextDay } from '@test/support/time';
import {
  dayText,
  digitsText,
  momentText,
  overText,
  spellOutUnits,
  timeOfDayText,
} from '../timeText';

test.each([
  [30, 'Over by 0:30'],
  [60, 'Over by 1 min'],
  [419, 'Over by 6 min'],
  [3600, 'Over by 1 h'],
  [90300, 'Over by 25 h 5 min'],
])('%i s over reads "%s"', (overSec, text) => {
  expect(overText(overSec, { showSeconds: true })).toBe(text);
});

test.each([
  [5, '0:05'],
  [420, '7:00'],
  [91805, '25:30:05'],
])('%i s in digits is %s', (totalSec, text) => {
  expect(digitsText(totalSec)).toBe(text);
});

test.each([
  [24, '14:05'],
  [12, '2:05 PM'],
])('the time of day on a %i-hour clock is %s', (hourCycle, text) => {
  expect(timeOfDayText(at('14:05:00'), hourCycle)).toBe(text);
});

test('a moment on another day names that day', () => {
  expect(momentText(at('10:00:00'), nextDay('08:00:00'), 24)).toBe('yesterday 10:00');
});

test('a day in another year names that year', () => {
  expect(dayText(new Date('2025-06-03T12:00').getTime(), at('10:00:00'))).toBe('Tue 3 Jun 2025');
});

test('units are written out for a screen reader', () => {
  expect(spellOutUnits('Over by 1 h 5 min')).toBe('Over by 1 hour 5 minutes');
});
