import { useState, type ReactElement } from 'react';
import type { LiveBlock } from '@/domain/block/block';
import { plannedEnd, whenWorked } from '@/domain/block/blockTime';
import { canChangeLength, canGoOn, parseNewLengthMin } from '@/domain/block/replanning';
import { questionAt } from '@/domain/block/runningOver';
import { parseLengthMin } from '@/domain/time/length';
import { MINUTE_MS, type Instant } from '@/domain/time/time';
import { minutesText, timeOfDayText } from '@/domain/time/timeText';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { useApp } from '@/hooks/useApp';
import { useMinute } from '@/hooks/useMinute';
import { useTimeAt } from '@/hooks/useTimeAt';
import { LengthForm } from './LengthForm';

/** Each form has its own key, so a length typed for one is not handed to the other as the plan passes. */
export function LengthOrGoOn({ block }: { block: LiveBlock }): ReactElement | null {
  const app = useApp();
  const { clock, hourCycle } = app.services;
  const now = Math.max(useMinute(), useTimeAt(plannedEnd(block), questionAt(block)));
  const [isSaved, setIsSaved] = useState(false);
  const until = (at: Instant): string => `Planned until ${timeOfDayText(at, hourCycle())}`;

  if (isSaved) return <CloseSheet />;
  if (canChangeLength(block, now)) {
    return (
      <LengthForm
        key="length"
        title="Length"
        detail={`This block is ${minutesText(block.plannedSec)}, counted from its start.`}
        parse={(typed) => parseNewLengthMin(typed, block, clock.now())}
        describe={(lengthMin) => until(whenWorked(block, lengthMin * 60))}
        action="Change length"
        onSubmit={(lengthMin) => app.block.changeLength(lengthMin).then(setIsSaved)}
      />
    );
  }
  if (!canGoOn(block, now)) return null;
  return (
    <LengthForm
      key="goOn"
      title="Go on with a full ring"
      detail="This block is recorded as it is, and a new one starts."
      parse={parseLengthMin}
      describe={(lengthMin) => until(now + lengthMin * MINUTE_MS)}
      action="Go on"
      onSubmit={(lengthMin) => app.block.goOn(lengthMin).then(setIsSaved)}
    />
  );
}
