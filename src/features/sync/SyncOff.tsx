import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { useApp } from '@/hooks/useApp';

export function SyncOff({ onTurnOn }: { onTurnOn: () => void }): ReactElement {
  const hasLostKey = useStore(useApp().sync, (state) => state.hasLostKey);
  return (
    <TitledCard title="Sync is off">
      <Text color="mutedText">
        {hasLostKey
          ? 'Your archive came to this device without its sync key. Enter a code or your words to join again.'
          : 'Sync keeps tasks, History, saved timers and notes the same on your own devices. They are encrypted before they leave, and there is no account.'}
      </Text>
      <Text color="mutedText">
        Turning it on starts a new, separate sync with new recovery words. To join one that you have
        used before, enter a code or its words below.
      </Text>
      <Button label="Turn on sync" onPress={onTurnOn} />
    </TitledCard>
  );
}
