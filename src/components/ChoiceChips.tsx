import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Wrap } from './Wrap';

interface ChoiceChipsProps<T> {
  choices: readonly { value: T; label: string }[];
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
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Wrap>
  );
}
