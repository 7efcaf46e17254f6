import type { ComponentProps, ReactElement } from 'react';
import type { Instant } from '@/domain/time/time';
import { timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { Field } from './Field';

type TimeFieldProps = ComponentProps<typeof Field> & { example: Instant };

/** A field for a time of day. */
export function TimeField({ example, ...field }: TimeFieldProps): ReactElement {
  const hourCycle = useApp().services.hourCycle();
  return (
    <Field
      placeholder={`Such as ${timeOfDayText(example, hourCycle)}`}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      style={{ minWidth: 140 }}
      {...field}
    />
  );
}
