import { shortenTo, toOneLine } from '../input';

test.each([
  ['a zero-width space', '\u200b'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille cell', '\u2800 '],
  ['marks for direction and a soft hyphen', '\u200f\u00ad\u2060'],
  ['a control character', '\u0000'],
])('%s alone is no text', (_, typed) => {
  expect(toOneLine(typed)).toBe('');
});

test('the invisible joiner inside an emoji is kept', () => {
  expect(toOneLine('👩‍🌾')).toBe('👩‍🌾');
});

test.each(['🌱', '👩‍🌾', '👍🏽', '🇳🇱', '❤️'])(
  '%s is kept whole or left out, wherever the cut falls',
  (emoji) => {
    const cuts = [2, 3, 4, 5].map((limit) => shortenTo(limit, `a${emoji}bbbbb`));

    expect(cuts.filter((cut) => cut !== 'a…' && !cut.includes(emoji))).toEqual([]);
  },
);
