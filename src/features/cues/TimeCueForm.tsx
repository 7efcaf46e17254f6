import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowText } from '@/components/RowText';
import { TimeField } from '@/components/TimeField';
import { HOUR_MS, nextStepAfter, type Instant } from '@/domain/time/time';
import { parseNextTime } from '@/domain/time/timeOfDay';
import { dayAndTimeText, remainingText } from '@/domain/time/timeText';
import { useWarnBeforeLeaving } from '@/features/screenFrame/useWarnBeforeLeaving';
import { useApp } from '@/hooks/useApp';
import { useMinute } from '@/hooks/useMinute';
import { useTypedValue } from '@/hooks/useTypedValue';
import { TimeCueRow } from './TimeCueRow';

export function TimeCueForm(): ReactElement {
  const { cues, services } = useApp();
  const hourCycle = services.hourCycle();
  const now = useMinute();
  const time = useTypedValue((typed) => parseNextTime(typed, now, hourCycle));
  // Someone who typed a time and closed the sheet would count on a cue that never comes.
  useWarnBeforeLeaving(time.field.value, 'That cue is not set yet.');

  function describe(at: Instant): string {
    const wait = remainingText(differenceInSeconds(at, now), { showSeconds: false });
    return `${dayAndTimeText(at, now, hourCycle)}, in ${wait}`;
  }

  async function set(): Promise<void> {
    const at = time.read();
    if (!at.ok || !(await cues.setTimeCue(at.value))) return;
    time.field.onChangeText('');
    Keyboard.dismiss();
  }

  return (
    <Card>
      <RowText label="Cue me at" detail="For a meeting, or a time to leave." />
      <TimeField
        label="Time for the cue"
        labelVariant="hidden"
        example={nextStepAfter(now + HOUR_MS, 0, HOUR_MS / 2)}
        hint={time.parsed.ok ? describe(time.parsed.value) : null}
        onSubmitEditing={() => void set()}
        beside={<Button label="Set cue" kind="soft" onPress={set} />}
        {...time.field}
      />
      <TimeCueRow />
    </Card>
  );
}
