import { cuesThatFit } from '../cue';

const cues = (count, firstAt, isRepeat) =>
  Array.from({ length: count }, (_, index) => ({ at: firstAt + index, isRepeat }));

test('with more cues than the system holds, repeats give way even to later cues', () => {
  const fitting = cuesThatFit([...cues(40, 100, true), ...cues(50, 900, false)], 0);

  expect(fitting).toEqual([...cues(50, 900, false), ...cues(14, 100, true)]);
});

test('with no repeats left to give way, the soonest 64 go first', () => {
  expect(cuesThatFit(cues(70, 100, false).reverse(), 0)).toEqual(cues(64, 100, false));
});
