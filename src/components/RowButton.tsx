import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

interface RowButtonProps {
  label: string;
  /** For a label that makes sense only beside what is on screen. */
  spokenLabel?: string;
  icon?: IconName;
  onPress: () => unknown;
}

/** A small text button at the end of a row or a heading. */
export function RowButton({
  label,
  spokenLabel = label,
  icon,
  onPress,
}: RowButtonProps): ReactElement {
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} color="accentText" size={18} />}
      <Text variant="caption" color="accentText">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
