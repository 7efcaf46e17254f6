import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { CONTROL_HEIGHT, corner, space } from './theme';
import { createStylesHook } from './useColors';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: 'filled' | 'soft' | 'plain';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = kind === 'filled' ? 'onAccent' : 'accentText';
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="label" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: corner.xl,
  },
  filled: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.accentSoft },
  plain: { paddingHorizontal: space.md },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
