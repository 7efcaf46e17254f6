import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { TextColor } from './Text';
import { useColors } from './useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** Decoration only. The control around it carries the name. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
