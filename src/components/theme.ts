import type { TextStyle } from 'react-native';

// There is no danger, warning or success colour, so no screen can show one.
const light = {
  background: '#F5F5FA',
  card: '#FFFFFF',
  well: '#EAEBF3',
  line: '#E0E1EC',
  outline: '#888BA6',
  text: '#16172B',
  mutedText: '#595C75',
  placeholder: '#6A6D86',
  accent: '#5B5BD6',
  accentSoft: '#E7E7FB',
  accentText: '#4846BE',
  onAccent: '#FFFFFF',
  ring: '#7679A8',
  bar: '#23244A',
  onBar: '#FFFFFF',
  scrim: 'rgba(15, 16, 32, 0.35)',
  shadow: 'rgba(27, 29, 77, 0.07)',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#0F1020',
  card: '#1A1B2E',
  well: '#25263D',
  line: '#383B5E',
  outline: '#6E7196',
  text: '#ECECF6',
  mutedText: '#A6A8C4',
  placeholder: '#8C8FAF',
  accent: '#8E8CFF',
  accentSoft: '#2B2B55',
  accentText: '#AEACFF',
  onAccent: '#0F1020',
  ring: '#A3A6D0',
  bar: '#383A66',
  onBar: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.35)',
};

/** How much of the background colour lies over a photo. */
export const PHOTO_OVERLAY_OPACITY = 0.7;

// On a photo, quiet text is made stronger. The usual colours would need an overlay that hides it.
export const COLORS = {
  light,
  dark,
  lightOnPhoto: { ...light, mutedText: '#393B54', accentText: '#302E8F', ring: '#4B4E7E' },
  darkOnPhoto: { ...dark, mutedText: '#D6D7E8', accentText: '#D5D4FF', ring: '#C9CBEA' },
};

export type Scheme = keyof typeof COLORS;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 8, md: 14, lg: 20, xl: 28 } as const;

export const MIN_TARGET = 44;
export const CONTROL_HEIGHT = 50;
export const TAB_BAR_HEIGHT = 56;
export const PRESSED_OPACITY = 0.7;

/** How far large text goes in headers, in bars and around the ring, where it would crowd out the rest. */
export const PINNED_TEXT_SCALE = 1.3;

export const TABLET_SHORT_SIDE = 600;

/** Keeps lines readable on a wide window. */
export const column = { width: '100%', maxWidth: 620, alignSelf: 'center' } as const;

export const TEXT_STYLES = {
  digits: { fontFamily: 'Figtree_300Light', fontVariant: ['tabular-nums'] },
  title: { fontFamily: 'Figtree_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  lead: { fontFamily: 'Figtree_600SemiBold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Figtree_600SemiBold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 20 },
  overline: {
    fontFamily: 'Figtree_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
