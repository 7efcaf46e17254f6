import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { corner } from './theme';
import { createStylesHook } from './useColors';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  filled?: boolean;
}

export function IconButton({ label, icon, onPress, filled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} color={filled ? 'onAccent' : 'text'} size={20} />
    </Tappable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.xl,
    backgroundColor: colors.well,
  },
  filled: { backgroundColor: colors.accent },
}));
