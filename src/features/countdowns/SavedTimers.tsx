import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Section } from '@/components/Section';
import { Wrap } from '@/components/Wrap';
import type { SavedTimer } from '@/domain/countdown/timer';
import { lengthText, spellOutUnits } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';

export function SavedTimers({ saved }: { saved: SavedTimer[] }): ReactElement {
  const { savedTimers } = useApp();
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <Section title="Your timers">
      <Wrap>
        {saved.map((timer) => (
          <Chip
            key={timer.id}
            label={`${timer.name} · ${lengthText(timer.lengthSec)}`}
            spokenLabel={`${isRemoving ? 'Remove' : 'Start'} ${timer.name}, ${spellOutUnits(lengthText(timer.lengthSec))}`}
            icon={isRemoving ? 'trash-outline' : 'play-outline'}
            onPress={() => (isRemoving ? savedTimers.remove(timer) : savedTimers.start(timer))}
          />
        ))}
        <Button
          label={isRemoving ? 'Done' : 'Remove…'}
          kind="plain"
          onPress={() => setIsRemoving(!isRemoving)}
        />
      </Wrap>
    </Section>
  );
}
