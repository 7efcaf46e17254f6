import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, space } from './theme';
import { createStylesHook } from './useColors';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
