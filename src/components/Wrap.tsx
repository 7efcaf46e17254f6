import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

interface WrapProps {
  children: ReactNode;
  centered?: boolean;
}

/** A row that breaks onto more lines when text is large or the screen is narrow. */
export function Wrap({ children, centered }: WrapProps): ReactElement {
  return <View style={[styles.wrap, centered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  centered: { justifyContent: 'center' },
});
