import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { countPress } from './doubleTap';
import { MIN_TARGET, PRESSED_OPACITY } from './theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  /** May be async: an action reports its own trouble. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

const target = { minHeight: MIN_TARGET, minWidth: MIN_TARGET };

/**
 * The base of every control: it has a name, is large enough for a thumb, shows its press and takes
 * a double tap as one tap.
 */
export function Tappable({
  onPress,
  style,
  role = 'button',
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (countPress(event)) void onPress();
      }}
      style={({ pressed }) => [target, style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
