import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { isSameTimer, type SavedTimer } from '@/domain/countdown/timer';
import { lengthText, spellOutUnits } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';

interface TimerChipProps {
  timer: SavedTimer;
  action: 'Start' | 'Remove';
}

export function TimerChip({ timer, action }: TimerChipProps): ReactElement {
  const { countdowns, savedTimers } = useApp();
  // Its card may be out of sight, so the chip itself shows that the tap has started it.
  const isRunning = useStore(countdowns, ({ active }) =>
    active.some((countdown) => isSameTimer(countdown, timer)),
  );
  const length = lengthText(timer.lengthSec);
  return (
    <Chip
      label={`${timer.name} · ${length}`}
      spokenLabel={`${action} ${timer.name}, ${spellOutUnits(length)}`}
      icon={action === 'Remove' ? 'trash-outline' : 'play-outline'}
      selected={action === 'Start' && isRunning}
      onPress={() => (action === 'Remove' ? savedTimers.remove(timer) : savedTimers.start(timer))}
    />
  );
}
