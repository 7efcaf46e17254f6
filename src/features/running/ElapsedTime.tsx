import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { PINNED_TEXT_SCALE } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { elapsedText, minutesText, spanText, spellOutUnits } from '@/domain/time/timeText';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { useSetting } from '@/hooks/useSetting';

const CAPTION_FROM_RING_SIZE = 170;

interface ElapsedTimeProps {
  block: LiveBlock;
  ringSize: number;
}

/** The inside of the ring. To a screen reader it is the ring, and tells the time when asked. */
export function ElapsedTime({ block, ringSize }: ElapsedTimeProps): ReactElement {
  const elapsedSec = useElapsedSec(block);
  const digits = elapsedText(elapsedSec, { showSeconds: useSetting('showSeconds') });
  const planned = minutesText(block.plannedSec);
  // Sized by the ring and not by the user's text size, so "25:30:00" is as whole as "0:05".
  const fontSize = Math.round(ringSize * Math.min(0.24, 1.4 / digits.length));

  return (
    <View
      accessible
      role="timer"
      aria-label={spellOutUnits(`${spanText(elapsedSec)} so far, ${planned} planned`)}
      style={[styles.inside, { width: ringSize }]}
    >
      <Text variant="digits" allowFontScaling={false} style={{ fontSize }}>
        {digits}
      </Text>
      {ringSize >= CAPTION_FROM_RING_SIZE && (
        <Text
          variant="caption"
          color="mutedText"
          maxFontSizeMultiplier={Math.min(PINNED_TEXT_SCALE, ringSize / CAPTION_FROM_RING_SIZE)}
        >
          so far, of {planned}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inside: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
