import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { corner } from './theme';
import { themedStyles } from './themed';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}

export function IconButton({ label, icon, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.xl,
    backgroundColor: colors.well,
  },
}));
