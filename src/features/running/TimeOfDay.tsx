import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { PINNED_TEXT_SCALE } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { plannedEnd } from '@/domain/block/blockTime';
import { MINUTE_MS, nextStepAfter, type Instant } from '@/domain/time/time';
import { momentText, timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useTime } from '@/hooks/useTime';

function nextMinute(now: Instant): Instant {
  return nextStepAfter(now, 0, MINUTE_MS);
}

export function TimeOfDay({ block }: { block: LiveBlock }): ReactElement {
  const hourCycle = useApp().services.hourCycle();
  const now = useTime(nextMinute);
  const started = momentText(block.startedAt, now, hourCycle);
  const until = timeOfDayText(plannedEnd(block), hourCycle);
  return (
    <View>
      <Text maxFontSizeMultiplier={PINNED_TEXT_SCALE} variant="caption" centered>
        It is {timeOfDayText(now, hourCycle)}
      </Text>
      <Text maxFontSizeMultiplier={PINNED_TEXT_SCALE} variant="caption" color="mutedText" centered>
        Started {started} · planned until {until}
      </Text>
    </View>
  );
}
