import { toWholeNumber } from '../digits';

test.each(['arab', 'arabext', 'beng', 'deva', 'fullwide', 'khmr', 'mymr', 'thai', 'tibt', 'adlm'])(
  'every digit of the numbering system "%s" is read',
  (numberingSystem) => {
    const typed = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });

    expect(typed).not.toMatch(/[0-9]/);
    expect(toWholeNumber(typed)).toBe(1234567890);
  },
);

test('the marks that a right-to-left keyboard adds are passed over', () => {
  expect(toWholeNumber('\u200f٢٥\u200e')).toBe(25);
});
