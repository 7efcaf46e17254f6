import { FakeForeground } from '@test/support/fakes/screen';
import { at } from '@test/support/time';
import { createClock } from '../../device/clock';
import { createSyncSchedule } from '../syncSchedule';

let schedule;

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00:20') });
  schedule = createSyncSchedule(
    createClock(() => Date.now(), new FakeForeground()),
    () => {},
  );
});

afterEach(() => jest.restoreAllMocks());

function secondsToNextRound() {
  const from = Date.now();
  jest.advanceTimersToNextTimer();
  return (Date.now() - from) / 1000;
}

test('with nothing to send, the next round is on the minute', () => {
  schedule.afterSuccess();

  expect(secondsToNextRound()).toBe(40);
});

test('a change brings the round forward, and more changes do not put it off', () => {
  schedule.afterSuccess();
  schedule.afterChange();
  jest.advanceTimersByTime(1500);
  schedule.afterChange();

  expect(secondsToNextRound()).toBe(0.5);
});

test.each([
  [1, [5, 10, 20, 40, 80, 160, 300, 300]],
  [0, [2.5, 5, 10, 20, 40, 80, 150, 150]],
])('with a jitter of %i, failures wait %j seconds, whatever changes meanwhile', (jitter, waits) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);

  const waited = waits.map(() => {
    schedule.afterFailure();
    schedule.afterChange();
    return secondsToNextRound();
  });

  expect(waited).toEqual(waits);
});
