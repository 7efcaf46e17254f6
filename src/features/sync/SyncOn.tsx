import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Fact } from '@/components/Fact';
import { FieldMessage } from '@/components/FieldMessage';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { Wrap } from '@/components/Wrap';
import { countText } from '@/domain/text/countText';
import type { Instant } from '@/domain/time/time';
import { momentText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useToday';
import { syncStatusText } from './syncStatusText';
import { useJoinMessage } from './useJoinMessage';

export function SyncOn({ lastSyncedAt }: { lastSyncedAt: Instant | null }): ReactElement {
  const { join, services, sync } = useApp();
  const status = useStore(sync);
  const { waitingCount } = status;
  const { label, detail } = syncStatusText(status);
  const [isTurningOff, setIsTurningOff] = useState(false);
  const message = useJoinMessage();
  const today = useToday();

  if (isTurningOff) {
    return (
      <TitledCard title="Turn off sync?">
        <Text color="mutedText">
          Everything stays on this device. To join again, you will need your words or a code from
          another device.
        </Text>
        <Button label="Turn off sync" onPress={sync.turnOff} />
        <Button label="Keep it on" kind="plain" onPress={() => setIsTurningOff(false)} />
      </TitledCard>
    );
  }
  return (
    <TitledCard title="Sync is on">
      <Fact name="Now" value={label} />
      {detail !== undefined && (
        <Text variant="caption" color="mutedText">
          {detail}
        </Text>
      )}
      <Fact
        name="Last synced"
        value={
          lastSyncedAt === null ? 'Not yet' : momentText(lastSyncedAt, today, services.hourCycle())
        }
      />
      <Fact
        name="Waiting to send"
        value={waitingCount === 0 ? 'Nothing' : countText(waitingCount, 'change')}
      />
      <Button label="Pair device" onPress={join.offerCode} />
      <FieldMessage message={message} />
      <Wrap centered>
        <Chip label="Sync now" onPress={sync.syncNow} />
        <Chip label="Turn off" onPress={() => setIsTurningOff(true)} />
      </Wrap>
    </TitledCard>
  );
}
