import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { EndedBlock } from '@/domain/block';
import { ENDING_LABELS } from '@/domain/ending';
import { minutesText, spanText, spellOutUnits } from '@/domain/timeText';

export const OutcomeCard = memo(function OutcomeCard({
  block,
}: {
  block: EndedBlock;
}): ReactElement {
  const lengths = `Planned ${minutesText(block.plannedSec)} · worked ${spanText(block.actualSec)}`;
  const ending = ENDING_LABELS[block.ending];
  return (
    <Tappable
      aria-label={`${block.taskTitle}. ${spellOutUnits(lengths)}. ${ending}`}
      onPress={() => router.navigate(`/outcome/${block.id}`)}
      style={styles.row}
    >
      <Card style={styles.card}>
        <Text variant="label" numberOfLines={2}>
          {block.taskTitle}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption" color="mutedText">
            {lengths}
          </Text>
          <Text variant="caption" color="accentText">
            {ending}
          </Text>
        </View>
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  card: { gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
