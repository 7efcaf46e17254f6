import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { MIN_TARGET, space, TEXT_STYLES } from '@/components/theme';
import { MINUTE_MS } from '@/domain/time/time';
import { timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useMinute } from '@/hooks/useMinute';
import type { TypedValue } from '@/hooks/useTypedValue';

/** The two lines under the digits fit a ring of this size, and grow only as far as the ring does. */
const CAPTION_RING_SIZE = 160;

interface MinutesInputProps {
  ringSize: number;
  length: TypedValue<number>;
  onSubmit: () => void;
}

/** The length, typed inside the ring that it is about to fill. */
export function MinutesInput({
  ringSize,
  length: { field, parsed },
  onSubmit,
}: MinutesInputProps): ReactElement {
  const hourCycle = useApp().services.hourCycle();
  const now = useMinute();
  const caption = {
    variant: 'caption',
    color: 'mutedText',
    maxFontSizeMultiplier: Math.max(1, ringSize / CAPTION_RING_SIZE),
  } as const;
  return (
    <>
      <Input
        aria-label="Minutes"
        placeholder="?"
        inputMode="numeric"
        selectTextOnFocus
        allowFontScaling={false}
        value={field.value}
        onChangeText={field.onChangeText}
        onSubmitEditing={onSubmit}
        style={[styles.input, { width: ringSize * 0.5, fontSize: ringSize * 0.24 }]}
      />
      <Text {...caption}>Minutes</Text>
      <Text {...caption}>
        {parsed.ok
          ? `Until ${timeOfDayText(now + parsed.value * MINUTE_MS, hourCycle)}`
          : 'Type or choose'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.digits,
    minHeight: MIN_TARGET,
    marginTop: -space.sm,
    marginBottom: space.xs,
    padding: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
    outlineWidth: 0,
    backgroundColor: 'transparent',
    textAlign: 'center',
  },
});
