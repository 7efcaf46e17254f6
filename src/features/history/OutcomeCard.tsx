import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { EndedBlock } from '@/domain/block/block';
import { ENDING_LABELS } from '@/domain/block/ending';
import { minutesText, spanText, spellOutUnits } from '@/domain/time/timeText';

export const OutcomeCard = memo(function OutcomeCard({
  block,
}: {
  block: EndedBlock;
}): ReactElement {
  const lengths = `Planned ${minutesText(block.plannedSec)} · worked ${spanText(block.actualSec)}`;
  const ending = ENDING_LABELS[block.ending];
  return (
    <ListCard
      title={block.taskTitle}
      spokenLabel={`${block.taskTitle}. ${spellOutUnits(lengths)}. ${ending}`}
      onPress={() => router.navigate(`/outcome/${block.id}`)}
    >
      <View style={styles.facts}>
        <Text variant="caption" color="mutedText">
          {lengths}
        </Text>
        <Text variant="caption" color="accentText">
          {ending}
        </Text>
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
