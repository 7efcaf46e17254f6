import { FakeForeground } from '@test/support/fakes/screen';
import { createClock, runAt } from '../clock';

let foreground;
let clock;

beforeEach(() => {
  jest.useFakeTimers({ now: 100_000 });
  foreground = new FakeForeground();
  clock = createClock(() => Date.now(), foreground);
});

const everySecond = () => jest.fn((now) => now + 1000);

test('any number of steps share one timer', () => {
  for (let count = 0; count < 50; count++) clock.follow(everySecond());

  expect(jest.getTimerCount()).toBe(1);
});

test('a step is not called when only another is due', () => {
  const rare = jest.fn((now) => now + 60_000);
  clock.follow(rare);
  clock.follow(everySecond());

  jest.advanceTimersByTime(60_000);

  expect(rare.mock.calls).toEqual([[100_000], [160_000]]);
});

test('no timer runs in the background', () => {
  clock.follow(everySecond());

  foreground.setVisible(false);

  expect(jest.getTimerCount()).toBe(0);
});

test('steps carry on after the clock was set back in the background', () => {
  const step = everySecond();
  clock.follow(step);

  foreground.setVisible(false);
  jest.setSystemTime(5000);
  foreground.setVisible(true);
  jest.advanceTimersByTime(1000);

  expect(step).toHaveBeenLastCalledWith(6000);
});

test('runAt does not run again on a return to the foreground', () => {
  const action = jest.fn();
  runAt(clock, 101_000, action);

  jest.advanceTimersByTime(1000);
  foreground.setVisible(true);

  expect(action).toHaveBeenCalledTimes(1);
});
