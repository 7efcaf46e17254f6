import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { RowButton } from '@/components/RowButton';
import { spreadStyle } from '@/components/RowText';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { SavedTimer } from '@/domain/countdown/timer';
import { TimerChip } from './TimerChip';

/** Two rows that scroll sideways, so that twelve timers leave the countdowns under them in sight. */
export function SavedTimers({ saved }: { saved: SavedTimer[] }): ReactElement {
  const [isRemoving, setIsRemoving] = useState(false);
  // A timer that is started becomes the most recently used, but must not move under the finger.
  const [idsWhenOpened] = useState(saved.map(({ id }) => id));
  const timers = [...saved].sort(
    (a, b) => idsWhenOpened.indexOf(a.id) - idsWhenOpened.indexOf(b.id),
  );
  const rowCount = timers.length > 2 ? 2 : 1;
  const rows = Array.from({ length: rowCount }, (_, row) =>
    timers.filter((_timer, index) => index % rowCount === row),
  );

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="overline" color="mutedText">
          Your timers
        </Text>
        <RowButton
          label={isRemoving ? 'Stop removing' : 'Remove…'}
          onPress={() => setIsRemoving(!isRemoving)}
        />
      </View>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.rows}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map((timer) => (
              <TimerChip key={timer.id} timer={timer} action={isRemoving ? 'Remove' : 'Start'} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...spreadStyle, paddingHorizontal: space.xs },
  strip: { marginHorizontal: -space.lg },
  rows: {
    flexDirection: 'column',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  row: { flexDirection: 'row', gap: space.sm },
});
