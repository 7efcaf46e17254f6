import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import type { SavedTimer } from '@/domain/countdown/timer';
import { lengthText, spellOutUnits } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';

interface TimerChipProps {
  timer: SavedTimer;
  action: 'Start' | 'Remove';
}

export function TimerChip({ timer, action }: TimerChipProps): ReactElement {
  const { savedTimers } = useApp();
  const length = lengthText(timer.lengthSec);
  return (
    <Chip
      label={`${timer.name} · ${length}`}
      spokenLabel={`${action} ${timer.name}, ${spellOutUnits(length)}`}
      icon={action === 'Remove' ? 'trash-outline' : 'play-outline'}
      onPress={() => (action === 'Remove' ? savedTimers.remove(timer) : savedTimers.start(timer))}
    />
  );
}
