import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { MIN_TARGET, PINNED_TEXT_SCALE, space, TEXT_STYLES } from '@/components/theme';

/** The length, typed inside the ring that it is about to fill. */
export function MinutesInput({
  ringSize,
  ...input
}: TextInputProps & { ringSize: number }): ReactElement {
  return (
    <>
      <Input
        aria-label="Minutes"
        inputMode="numeric"
        selectTextOnFocus
        allowFontScaling={false}
        style={[styles.input, { width: ringSize * 0.54, fontSize: ringSize * 0.23 }]}
        {...input}
      />
      <Text variant="caption" color="mutedText" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        Minutes
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.digits,
    minHeight: MIN_TARGET,
    marginTop: space.md,
    marginBottom: space.xs,
    padding: space.xs,
    textAlign: 'center',
  },
});
