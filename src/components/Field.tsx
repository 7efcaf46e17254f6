import type { ComponentType, ReactElement, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { CONTROL_HEIGHT, corner, space, TEXT_STYLES } from './theme';
import { themedStyles, useColors } from './themed';

interface FieldProps extends TextInputProps {
  label: string;
  labelVariant?: 'label' | 'lead';
  /** What to change about the text, if anything. */
  message?: string | null;
  /** A control to show next to the input. */
  beside?: ReactNode;
  /** A bottom sheet needs its own input, to keep clear of the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

export function Field(props: FieldProps): ReactElement {
  const {
    label,
    labelVariant = 'label',
    message,
    beside,
    Input = TextInput,
    style,
    ...input
  } = props;
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Text variant={labelVariant}>{label}</Text>
      <View style={styles.row}>
        <Input
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          style={[styles.input, style]}
          {...input}
        />
        {beside}
      </View>
      <FieldMessage message={message} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 64,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 17,
  },
}));
