import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { Instant } from '@/domain/time/time';
import { dayText } from '@/domain/time/timeText';
import { useToday } from '@/hooks/useToday';

export function DayHeading({ day }: { day: Instant }): ReactElement {
  const name = dayText(day, useToday());
  return (
    <Tappable
      aria-label={`Open ${name}`}
      onPress={() => router.navigate(`/day/${day}`)}
      style={styles.heading}
    >
      <Text variant="overline" color="mutedText">
        {name}
      </Text>
      <Icon name="chevron-forward" color="mutedText" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
});
