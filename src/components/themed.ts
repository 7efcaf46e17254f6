import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './theme';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[use(SchemeContext)];
}

/** Returns a hook that gives the styles for the scheme in use. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const styles = {
    light: StyleSheet.create(build(COLORS.light)),
    dark: StyleSheet.create(build(COLORS.dark)),
  };
  return function useThemedStyles() {
    return styles[use(SchemeContext)];
  };
}
