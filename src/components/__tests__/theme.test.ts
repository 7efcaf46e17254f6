import { interpolate, wcagContrast } from 'culori';
import { COLORS, PHOTO_OVERLAY_OPACITY } from '../theme';

const TEXT_COLORS = ['text', 'mutedText', 'accentText'];

const PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ['background', 'card', 'well', 'accentSoft'].map((ground) => [text, ground]),
  ),
  ['onAccent', 'accent'],
  ['onBar', 'bar'],
  ['placeholder', 'card'],
];

test.each(Object.entries(COLORS))(
  '%s: every text colour has 4.5:1 on every ground that it is put on',
  (_, colors) => {
    expect(
      PAIRS.filter(([text, ground]) => wcagContrast(colors[text], colors[ground]) < 4.5),
    ).toEqual([]);
  },
);

test.each(Object.entries(COLORS))(
  '%s: a placeholder is plainly fainter than typed text',
  (_, colors) => {
    expect(wcagContrast(colors.placeholder, colors.text)).toBeGreaterThan(2.5);
  },
);

test('the overlay dims a photo by at least 60%', () => {
  expect(PHOTO_OVERLAY_OPACITY).toBeGreaterThanOrEqual(0.6);
});

test.each([
  ['lightOnPhoto', 'black'],
  ['lightOnPhoto', 'white'],
  ['darkOnPhoto', 'black'],
  ['darkOnPhoto', 'white'],
])('%s: every text colour has 4.5:1 over an all-%s photo', (scheme, photo) => {
  const colors = COLORS[scheme];
  const dimmed = interpolate([photo, colors.background])(PHOTO_OVERLAY_OPACITY);

  expect(TEXT_COLORS.filter((text) => wcagContrast(colors[text], dimmed) < 4.5)).toEqual([]);
});
