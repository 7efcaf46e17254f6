import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { CONTROL_HEIGHT, space, TEXT_STYLES } from './theme';

interface FieldProps extends InputProps {
  label: string;
  /** A hidden label is still read by a screen reader. */
  labelVariant?: 'label' | 'lead' | 'hidden';
  /** What the text will mean, shown while there is no message. */
  hint?: string | null;
  /** What to change about the text, if anything. */
  message?: string | null;
  /** Controls to show on either side of the input. */
  before?: ReactNode;
  beside?: ReactNode;
}

export function Field({
  label,
  labelVariant = 'label',
  hint,
  message,
  before,
  beside,
  style,
  ...input
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {labelVariant !== 'hidden' && <Text variant={labelVariant}>{label}</Text>}
      <View style={styles.row}>
        {before}
        <Input
          aria-label={label}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {beside}
      </View>
      <FieldMessage message={message} />
      {hint && !message ? (
        <Text variant="caption" color="mutedText" aria-live="polite">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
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
