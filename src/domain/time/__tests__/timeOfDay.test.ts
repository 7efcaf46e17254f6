import { at, nextDay } from '@test/support/time';
import { parseNextTime } from '../timeOfDay';

test.each([
  ['12:25', at('12:25:00')],
  ['2:30', at('14:30:00')],
  ['14h', at('14:00:00')],
  ['09:00', nextDay('09:00:00')],
  ['10:05 am', nextDay('10:05:00')],
])('at 10:05, "%s" is the next such time', (typed, next) => {
  expect(parseNextTime(typed, at('10:05:00'), 24).value).toBe(next);
});

test('a time that the clocks skip tonight is that time on the day after', () => {
  const evening = Date.parse('2027-03-27T22:00+01:00');

  expect(parseNextTime('02:30', evening, 24).value).toBe(Date.parse('2027-03-29T02:30+02:00'));
});
