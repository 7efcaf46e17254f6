import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './theme';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[use(SchemeContext)];
}

/** Returns a hook that gives the styles for the scheme in use. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  return function useSchemeStyles() {
    const scheme = use(SchemeContext);
    return (built[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  };
}
