import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { useColors } from './useColors';

export function ringStroke(size: number): number {
  return Math.round((size * 12) / 270);
}

/** The length of the ring's line, all the way round. */
export function ringLength(size: number): number {
  return Math.PI * (size - ringStroke(size));
}

interface RingProps {
  size: number;
  /** From 1, full, down to 0. */
  share: number;
}

/** It has one colour, and takes none from outside. */
export function Ring({ size, share }: RingProps): ReactElement {
  const colors = useColors();
  return (
    <CircularProgress
      size={size}
      width={ringStroke(size)}
      fill={100 * share}
      rotation={0}
      lineCap="round"
      tintColor={colors.ring}
      backgroundColor={colors.line}
    />
  );
}
