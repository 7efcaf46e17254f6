import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TimeField } from '@/components/TimeField';
import type { BlockWithNextStart } from '@/data/blocks';
import { plannedEnd, workedSec } from '@/domain/block/blockTime';
import { latestPossibleEnd, parseEndTime, type EndTimeContext } from '@/domain/block/endTime';
import type { Instant } from '@/domain/time/time';
import { dayAndTimeText, momentText, spanText, timeOfDayText } from '@/domain/time/timeText';
import { useWarnBeforeLeaving } from '@/features/screenFrame/useWarnBeforeLeaving';
import { useApp } from '@/hooks/useApp';
import { useTypedValue } from '@/hooks/useTypedValue';

interface EndTimeFormProps extends BlockWithNextStart {
  onSubmit: (endedAt: Instant) => unknown;
  onCancel: () => void;
}

export function EndTimeForm({
  block,
  nextStartedAt,
  onSubmit,
  onCancel,
}: EndTimeFormProps): ReactElement {
  const { services } = useApp();
  const { now } = services.clock;
  const hourCycle = services.hourCycle();
  const { startedAt } = block;
  const context = (): EndTimeContext => ({ startedAt, nextStartedAt, now: now(), hourCycle });
  const latestEnd = latestPossibleEnd(context());
  const endTime = useTypedValue((typed) => parseEndTime(typed, context()));
  useWarnBeforeLeaving(endTime.field.value, 'That end time is not saved yet.');

  function describe(endedAt: Instant): string {
    return `${dayAndTimeText(endedAt, now(), hourCycle)} · worked ${spanText(workedSec(block, endedAt))}`;
  }

  function submit(): void {
    const endedAt = endTime.read();
    if (endedAt.ok) onSubmit(endedAt.value);
  }

  return (
    <>
      <Text color="mutedText">
        Started {momentText(startedAt, now(), hourCycle)} · planned until{' '}
        {timeOfDayText(plannedEnd(block), hourCycle)}
      </Text>
      {plannedEnd(block) <= latestEnd && (
        <Button
          label="At the planned end"
          kind="soft"
          onPress={() => onSubmit(plannedEnd(block))}
        />
      )}
      <TimeField
        label="End time"
        example={Math.min(plannedEnd(block), latestEnd)}
        hint={endTime.parsed.ok ? describe(endTime.parsed.value) : 'A rough time is fine.'}
        onSubmitEditing={submit}
        beside={<Button label="Use this time" onPress={submit} />}
        {...endTime.field}
      />
      <Button label="Cancel" kind="plain" onPress={onCancel} />
    </>
  );
}
