import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { rowStyle } from '@/components/RowText';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { Countdown } from '@/domain/countdown/countdown';
import { SECOND_MS, type Instant } from '@/domain/time/time';
import { remainingText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

interface CountingCardProps {
  countdown: Countdown;
  now: Instant;
}

export function CountingCard({ countdown, now }: CountingCardProps): ReactElement {
  const { countdowns } = useApp();
  const showSeconds = useSetting('showSeconds');
  const remainingSec = Math.ceil((countdown.endsAt - now) / SECOND_MS);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <Text variant="label">{countdown.name}</Text>
        <Text variant="digits" maxFontSizeMultiplier={1.4} style={styles.digits}>
          {remainingText(remainingSec, { showSeconds })}
        </Text>
      </View>
      <IconButton
        label={`Cancel ${countdown.name}`}
        icon="close"
        onPress={() => countdowns.dismiss(countdown.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...rowStyle, paddingVertical: space.md },
  text: { flex: 1 },
  digits: { fontSize: 30 },
});
