import { FakeForeground } from '@test/support/fakes/screen';
import { at } from '@test/support/time';
import { createClock } from '../../device/clock';
import { createSyncSchedule } from '../syncSchedule';

let schedule;
let startRound;

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00:20') });
  startRound = jest.fn();
  schedule = createSyncSchedule(
    createClock(() => Date.now(), new FakeForeground()),
    startRound,
  );
});

afterEach(() => jest.restoreAllMocks());

function secondsToNextRound() {
  const from = Date.now();
  jest.advanceTimersToNextTimer();
  return (Date.now() - from) / 1000;
}

test.each([
  [0, 40],
  [1, 80],
])('with nothing to send and a jitter of %i, the next round is in %i s', (jitter, seconds) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);

  schedule.afterSuccess();

  expect(secondsToNextRound()).toBe(seconds);
});

test('polling goes on after the clock is set back a year', () => {
  schedule.afterSuccess();

  jest.setSystemTime(Date.UTC(2026, 0));
  jest.advanceTimersByTime(80_000);

  expect(startRound).toHaveBeenCalledTimes(1);
});

test('a minute of typing makes four rounds', () => {
  startRound.mockImplementation(() => schedule.afterSuccess());

  for (let keystroke = 0; keystroke < 300; keystroke++) {
    schedule.afterChange();
    jest.advanceTimersByTime(200);
  }

  expect(startRound).toHaveBeenCalledTimes(4);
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
