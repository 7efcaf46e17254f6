import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { space } from '@/components/theme';
import { USUAL_LENGTHS_MIN } from '@/domain/time/length';
import type { TypedValue } from '@/hooks/useTypedValue';

/** Each fills in the length field, and is selected while the field holds its length. */
export function LengthChips({ length }: { length: TypedValue<number> }): ReactElement[] {
  return USUAL_LENGTHS_MIN.map((minutes) => (
    <LengthChip
      key={minutes}
      length={length}
      minutes={minutes}
      label={String(minutes)}
      spokenLabel={`${minutes} minutes`}
    />
  ));
}

interface LengthChipProps {
  length: TypedValue<number>;
  minutes: number;
  label: string;
  spokenLabel?: string;
}

export function LengthChip({
  length: { parsed, field },
  minutes,
  ...labels
}: LengthChipProps): ReactElement {
  return (
    <Chip
      {...labels}
      style={styles.chip}
      selected={parsed.ok && parsed.value === minutes}
      onPress={() => field.onChangeText(String(minutes))}
    />
  );
}

// Narrow enough for the Launchpad's four to share a row on the smallest phone.
const styles = StyleSheet.create({ chip: { minWidth: 50, paddingHorizontal: space.md } });
