// What a running block costs, counted in wake-ups and redraws.

import { Text } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { countdownsTable } from '@/data/countdowns';
import { startCountdown } from '@/domain/countdown/countdown';
import { createDevice } from '../support/device';
import { aSavedTimer } from '../support/samples';
import { at } from '../support/time';
import {
  changeSetting,
  actAndSettle,
  leaveUntil,
  openLeeway,
  startFirstBlock,
  tap,
  watchUntil,
} from '../support/user';

const ringDraws = jest.spyOn(CircularProgress.prototype, 'render');
const textDraws = jest.spyOn(Text.prototype, 'render');

async function costOf(seconds, device) {
  // Lets the screen's own opening animation finish.
  await watchUntil(Date.now() + 2000);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const callsBefore = device.storage.calls;
  ringDraws.mockClear();
  textDraws.mockClear();

  for (let second = 0; second < seconds; second++) await watchUntil(Date.now() + 1000);

  const wakeUps = timers.mock.calls.length;
  timers.mockRestore();
  return {
    wakeUps,
    rings: ringDraws.mock.calls.length,
    texts: textDraws.mock.calls.length,
    queries: device.storage.calls - callsBefore,
  };
}

test('a tick is one wake-up, which redraws the ring and the two lines inside it', async () => {
  const device = await openLeeway();
  await startFirstBlock(25);

  expect(await costOf(10, device)).toEqual({ wakeUps: 10, rings: 10, texts: 20, queries: 0 });
});

test('ten hours over, a tick costs no more, and the empty ring is not redrawn', async () => {
  const device = await openLeeway();
  await startFirstBlock(25);
  await leaveUntil(device, at('20:25:00'));

  expect(await costOf(10, device)).toEqual({ wakeUps: 10, rings: 0, texts: 20, queries: 0 });
});

test('a running block wakes the app 61 times a minute: each second, and for the time of day', async () => {
  const device = await openLeeway();
  await watchUntil(at('10:00:20.500'));
  await startFirstBlock(25);

  expect((await costOf(60, device)).wakeUps).toBe(61);
});

test('with seconds hidden, the ring steps a point at a time and the app wakes 34 times a minute', async () => {
  const device = await openLeeway();
  await changeSetting('Show seconds');
  await watchUntil(at('10:00:20'));
  await startFirstBlock(25);

  expect((await costOf(60, device)).wakeUps).toBe(34);
});

test('past the plan with seconds hidden, the app wakes twice a minute', async () => {
  const device = await openLeeway();
  await changeSetting('Show seconds');
  await watchUntil(at('10:00:20'));
  await startFirstBlock(25);
  await leaveUntil(device, at('10:40:00'));

  expect((await costOf(60, device)).wakeUps).toBe(2);
});

test('nothing ticks in the background', async () => {
  const device = await openLeeway();
  await startFirstBlock(25);

  await actAndSettle(() => device.foreground.setVisible(false));

  expect(await costOf(10, device)).toEqual({ wakeUps: 0, rings: 0, texts: 0, queries: 0 });
});

describe('fifty countdowns beside a running block', () => {
  async function openWithFifty() {
    const device = createDevice();
    const fifty = Array.from({ length: 50 }, (_, index) =>
      startCountdown(`countdown-${index}`, aSavedTimer(), at('09:59:00') + index * 17),
    );
    await device.seed((sql) => countdownsTable.save(sql, fifty));
    await openLeeway(device);
    await startFirstBlock(25);
    return device;
  }

  test('share its tick', async () => {
    const device = await openWithFifty();

    await tap('Keep an eye on');

    expect((await costOf(10, device)).wakeUps).toBe(10);
  });

  test('draw nothing while their sheet is closed', async () => {
    const device = await openWithFifty();

    expect(await costOf(10, device)).toEqual({ wakeUps: 10, rings: 10, texts: 20, queries: 0 });
  });
});
