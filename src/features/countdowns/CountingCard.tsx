import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { spreadStyle } from '@/components/RowText';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { remainingSec, type Countdown } from '@/domain/countdown/countdown';
import type { Instant } from '@/domain/time/time';
import { momentText, remainingText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

interface CountingCardProps {
  countdown: Countdown;
  now: Instant;
}

export function CountingCard({ countdown, now }: CountingCardProps): ReactElement {
  const { countdowns, services } = useApp();
  const showSeconds = useSetting('showSeconds');
  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <Text variant="label">{countdown.name}</Text>
        <Text variant="digits" maxFontSizeMultiplier={1.4} style={styles.digits}>
          {remainingText(remainingSec(countdown, now), { showSeconds })}
        </Text>
        <Text variant="caption" color="mutedText">
          Ends {momentText(countdown.endsAt, now, services.hourCycle())}
        </Text>
      </View>
      <Chip
        label="Cancel"
        spokenLabel={`Cancel ${countdown.name}`}
        onPress={() => countdowns.dismiss(countdown.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...spreadStyle, paddingVertical: space.md },
  text: { flexGrow: 1, flexBasis: '55%' },
  digits: { fontSize: 30 },
});
