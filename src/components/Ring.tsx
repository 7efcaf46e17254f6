import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { useColors } from './useColors';

const STROKE_SHARE = 12 / 270;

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
      width={Math.round(size * STROKE_SHARE)}
      fill={100 * share}
      rotation={0}
      lineCap="round"
      tintColor={colors.ring}
      backgroundColor={colors.line}
    />
  );
}
