import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { LiveBlock } from '@/domain/block/block';
import { plannedEnd } from '@/domain/block/blockTime';
import { momentText, timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useMinute } from '@/hooks/useMinute';

export function TimeOfDay({ block }: { block: LiveBlock }): ReactElement {
  const hourCycle = useApp().services.hourCycle();
  const now = useMinute();
  const started = momentText(block.startedAt, now, hourCycle);
  const until = timeOfDayText(plannedEnd(block), hourCycle);
  return (
    <View>
      <Text centered>It is {timeOfDayText(now, hourCycle)}</Text>
      <Text variant="caption" color="mutedText" centered>
        Started {started} · planned until {until}
      </Text>
    </View>
  );
}
