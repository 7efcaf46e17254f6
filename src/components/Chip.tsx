import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { corner, space } from './theme';
import { createStylesHook } from './useColors';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** For a label that makes sense only beside what is on screen. */
  spokenLabel?: string;
  spokenValue?: string;
  icon?: IconName;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  spokenLabel = label,
  spokenValue,
  icon,
  selected,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'accentText' : 'text';
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-valuetext={spokenValue}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="label" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, fontSize: 15 },
}));
