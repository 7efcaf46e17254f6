import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import type { LiveBlock } from '@/domain/block/block';
import { plannedEnd, whenWorked } from '@/domain/block/blockTime';
import { canChangeLength, canGoOn, parseNewLengthMin } from '@/domain/block/replanning';
import { questionAt } from '@/domain/block/runningOver';
import { parseLengthMin } from '@/domain/time/length';
import { MINUTE_MS, type Instant } from '@/domain/time/time';
import { minutesText, timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useMinute } from '@/hooks/useMinute';
import { useTimeAt } from '@/hooks/useTimeAt';
import { LengthForm } from './LengthForm';

/** Each form has its own key, so a length typed for one is not handed to the other as the plan passes. */
export function LengthOrGoOn({ block }: { block: LiveBlock }): ReactElement | null {
  const app = useApp();
  const { clock, hourCycle } = app.services;
  const now = Math.max(useMinute(), useTimeAt(plannedEnd(block), questionAt(block)));
  const [savedCount, setSavedCount] = useState(0);
  const until = (at: Instant): string => `Planned until ${timeOfDayText(at, hourCycle())}`;

  async function closeIfSaved(saving: Promise<boolean>): Promise<void> {
    if (await saving) setSavedCount(savedCount + 1);
  }

  // Only once the form is empty again, or it would warn of a length that was not applied.
  useEffect(() => {
    if (savedCount > 0) router.back();
  }, [savedCount]);

  if (canChangeLength(block, now)) {
    return (
      <LengthForm
        key={`length ${savedCount}`}
        title="Length"
        detail={`This block is ${minutesText(block.plannedSec)}, counted from its start.`}
        parse={(typed) => parseNewLengthMin(typed, block, clock.now())}
        describe={(lengthMin) => until(whenWorked(block, lengthMin * 60))}
        action="Change length"
        onSubmit={(lengthMin) => closeIfSaved(app.block.changeLength(lengthMin))}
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
      onSubmit={(lengthMin) => closeIfSaved(app.block.goOn(lengthMin))}
    />
  );
}
