import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import type { BlockBase } from '@/domain/block/block';
import { plannedEnd } from '@/domain/block/blockTime';
import { parseEndTime } from '@/domain/block/endTime';
import type { Instant } from '@/domain/time/time';
import { momentText, timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useTypedValue } from '@/hooks/useTypedValue';

interface EndTimeFormProps {
  block: BlockBase;
  onSubmit: (endedAt: Instant) => unknown;
}

export function EndTimeForm({ block, onSubmit }: EndTimeFormProps): ReactElement {
  const { services } = useApp();
  const { now } = services.clock;
  const hourCycle = services.hourCycle();
  const { startedAt } = block;
  const endTime = useTypedValue((typed) =>
    parseEndTime(typed, { startedAt, nextStartedAt: null, now: now(), hourCycle }),
  );

  function submit(): void {
    const endedAt = endTime.read();
    if (endedAt.ok) onSubmit(endedAt.value);
  }

  return (
    <>
      <Text color="mutedText">
        Started {momentText(startedAt, now(), hourCycle)}. A rough time is fine.
      </Text>
      <Field
        label="End time"
        placeholder={`Such as ${timeOfDayText(Math.min(plannedEnd(block), now()), hourCycle)}`}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
        {...endTime.field}
      />
      <Button label="Use this time" onPress={submit} />
      {plannedEnd(block) <= now() && (
        <Button
          label="Use the planned end"
          kind="soft"
          onPress={() => onSubmit(plannedEnd(block))}
        />
      )}
    </>
  );
}
