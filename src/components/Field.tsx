import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { CONTROL_HEIGHT, space, TEXT_STYLES } from './theme';

interface FieldProps extends InputProps {
  label: string;
  labelVariant?: 'label' | 'lead';
  /** What to change about the text, if anything. */
  message?: string | null;
  /** A control to show next to the input. */
  beside?: ReactNode;
}

export function Field({
  label,
  labelVariant = 'label',
  message,
  beside,
  style,
  ...input
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant={labelVariant}>{label}</Text>
      <View style={styles.row}>
        <Input
          aria-label={label}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {beside}
      </View>
      <FieldMessage message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 64,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 17,
  },
  multiline: { minHeight: 96, verticalAlign: 'top' },
});
