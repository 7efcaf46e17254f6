import { parseLengthMin } from '../length';

test.each(['0', '-5', '241', '2.5', 'abc', '', '1e2', '0x10', '2 5'])(
  '"%s" gets a line that says what is allowed',
  (typed) => {
    expect(parseLengthMin(typed)).toEqual({
      ok: false,
      message: 'Choose whole minutes, from 1 to 240.',
    });
  },
);

test.each([
  [' 25 ', 25],
  ['025', 25],
  ['２５', 25],
  ['1', 1],
  ['240', 240],
])('"%s" is %i minutes', (typed, value) => {
  expect(parseLengthMin(typed)).toEqual({ ok: true, value });
});
