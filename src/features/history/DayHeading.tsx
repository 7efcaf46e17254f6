import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HeadingButton } from '@/components/HeadingButton';
import type { Instant } from '@/domain/time/time';
import { dayText } from '@/domain/time/timeText';
import { useToday } from '@/hooks/useToday';

export function DayHeading({ day }: { day: Instant }): ReactElement {
  const name = dayText(day, useToday());
  return (
    <HeadingButton
      title={name}
      aria-label={`Open ${name}`}
      icon="chevron-forward"
      onPress={() => router.navigate(`/day/${day}`)}
    />
  );
}
