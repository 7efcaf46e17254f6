import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { TABLET_SHORT_SIDE } from './theme';

const TABLET_GROWTH = 1.5;

interface FittedRingProps {
  /** On a phone. It grows on a tablet. */
  fullSize: number;
  smallestSize: number;
  ring: (size: number) => ReactNode;
  inside: (size: number) => ReactNode;
}

/** Holds a ring and what is inside it, as large as the screen has room for. */
export function FittedRing({
  fullSize,
  smallestSize,
  ring,
  inside,
}: FittedRingProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const largestSize =
    Math.min(width, height) < TABLET_SHORT_SIDE ? fullSize : fullSize * TABLET_GROWTH;
  const [room, setRoom] = useState(largestSize);
  const size = Math.max(smallestSize, Math.min(largestSize, room));

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setRoom(Math.min(layout.width, layout.height));
  }

  return (
    <View
      onLayout={measure}
      style={[styles.room, { minHeight: smallestSize, maxHeight: largestSize }]}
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
