import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import type { LiveBlock } from '@/domain/block/block';
import { comingAt } from '@/domain/cue/repeatableCue';
import { cueAgainLabel } from '@/domain/cuePlan/blockMessages';
import { timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { useTimeAt } from '@/hooks/useTimeAt';

/** "Cue me in 5 min", or the cue that it asked for with its Cancel. */
export function CueMe({ block }: { block: LiveBlock }): ReactElement {
  const app = useApp();
  const label = cueAgainLabel(useSetting('ringAgainMin'));
  const nextCueAt = comingAt(block.cue, useTimeAt(block.cue?.at ?? null));

  if (nextCueAt === null)
    return <Chip label={label} icon="notifications-outline" onPress={app.cues.cueAgain} />;
  return (
    <>
      <Text centered style={{ flexShrink: 1 }}>
        Next cue {timeOfDayText(nextCueAt, app.services.hourCycle())}
      </Text>
      <Chip
        label="Cancel"
        spokenLabel="Cancel the next cue"
        onPress={app.block.cancelNextCue}
        style={{ flexShrink: 0 }}
      />
    </>
  );
}
