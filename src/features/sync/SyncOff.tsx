import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { useApp } from '@/hooks/useApp';
import { useOneAtATime } from '@/hooks/useOneAtATime';

export function SyncOff({
  onTurnedOn,
}: {
  onTurnedOn: (words: string[] | null) => void;
}): ReactElement {
  const { sync } = useApp();
  const hasLostKey = useStore(sync, (state) => state.hasLostKey);
  const turnOn = useOneAtATime(async () => onTurnedOn(await sync.turnOn()));
  return (
    <TitledCard title="Sync is off">
      <Text color="mutedText">
        {hasLostKey
          ? 'Your archive came to this device without its sync key. Enter a code or your words to join again.'
          : 'Sync keeps tasks, History, saved timers and notes the same on your own devices. They are encrypted before they leave, and there is no account.'}
      </Text>
      <Button label="Turn on sync" onPress={turnOn} />
    </TitledCard>
  );
}
