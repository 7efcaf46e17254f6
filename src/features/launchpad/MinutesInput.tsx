import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Text } from '@/components/Text';
import { corner, MIN_TARGET, space, TEXT_STYLES } from '@/components/theme';
import { themedStyles, useColors } from '@/components/themed';

/** The length, typed inside the ring that it is about to fill. */
export function MinutesInput({
  ringSize,
  ...input
}: TextInputProps & { ringSize: number }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <TextInput
        aria-label="Minutes"
        inputMode="numeric"
        selectTextOnFocus
        allowFontScaling={false}
        cursorColor={useColors().accent}
        style={[styles.input, { width: ringSize * 0.54, fontSize: ringSize * 0.23 }]}
        {...input}
      />
      <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.3}>
        Minutes
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...TEXT_STYLES.digits,
    minHeight: MIN_TARGET,
    marginTop: space.md,
    marginBottom: space.xs,
    padding: space.xs,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    textAlign: 'center',
  },
}));
