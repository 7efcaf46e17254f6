import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { space } from './theme';
import { Wrap } from './Wrap';

interface ChoiceChipsProps<T> {
  choices: readonly { value: T; label: string; spokenLabel?: string }[];
  value: T;
  onChange: (value: T) => unknown;
}

export function ChoiceChips<T>({ choices, value, onChange }: ChoiceChipsProps<T>): ReactElement {
  return (
    <Wrap>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          spokenLabel={choice.spokenLabel}
          style={styles.chip}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: space.xs } });
