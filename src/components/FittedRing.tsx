import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { space } from './theme';

const SMALLEST_SIZE = 128;

interface FittedRingProps {
  fullSize: number;
  ring: (size: number) => ReactNode;
  inside: (size: number) => ReactNode;
}

/** Holds a ring and what is inside it, as large as the screen has room for. */
export function FittedRing({ fullSize, ring, inside }: FittedRingProps): ReactElement {
  const [size, setSize] = useState(fullSize);
  // The digits grow only with the ring, so it keeps more of its size for large text.
  const smallest = SMALLEST_SIZE * Math.min(1.5, Math.max(1, useWindowDimensions().fontScale));

  function fit({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.max(smallest, Math.min(fullSize, layout.width, layout.height)));
  }

  return (
    <View
      onLayout={fit}
      style={[styles.room, { minHeight: smallest, maxHeight: fullSize + 2 * space.xl }]}
    >
      <View style={styles.layer}>{ring(size)}</View>
      <View style={styles.layer}>{inside(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
