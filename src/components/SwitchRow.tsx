import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { rowStyle, RowText } from './RowText';
import { Tappable } from './Tappable';
import { useColors } from './useColors';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control. The switch inside only shows its state. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      <RowText label={label} detail={detail} />
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.onBar}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
