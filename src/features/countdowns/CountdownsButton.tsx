import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { nextElapsedStep } from '@/domain/block/blockTime';
import { nextRing, soonestText } from '@/domain/countdown/countdown';
import { MINUTE_MS, nextStepAfter, type Instant } from '@/domain/time/time';
import { spellOutUnits } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { useTime } from '@/hooks/useTime';

const LABEL = 'Keep an eye on';

export function CountdownsButton(): ReactElement {
  const { active } = useStore(useApp().countdowns);
  const block = useLiveBlock();
  const nextChange = useCallback(
    (now: Instant) => {
      const ringsAt = nextRing(active, now);
      if (ringsAt === null) return null;
      const changesAt = nextStepAfter(now, ringsAt, MINUTE_MS);
      // On the running block's next second, so that it adds no wake-up.
      return (block && nextElapsedStep(block, changesAt - 1, 1)) ?? changesAt;
    },
    [active, block],
  );
  const soonest = soonestText(active, useTime(nextChange));

  return (
    <Chip
      label={soonest ?? LABEL}
      spokenLabel={LABEL}
      spokenValue={soonest ? spellOutUnits(soonest) : undefined}
      icon="hourglass-outline"
      onPress={() => router.navigate('/countdowns')}
    />
  );
}
