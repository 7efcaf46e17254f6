import { mapInSlices } from '../slices';

test.each([
  [1, 10],
  [9, 60],
])('60 items of %i ms each let the screen draw %i times', async (itemMs, pauses) => {
  jest.useFakeTimers();
  const pause = jest.fn();

  await mapInSlices(Array(60).fill(itemMs), (ms) => jest.advanceTimersByTime(ms), pause);

  expect(pause).toHaveBeenCalledTimes(pauses);
});
