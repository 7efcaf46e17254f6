import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '@/components/ListCard';
import { spreadStyle } from '@/components/RowText';
import { Text } from '@/components/Text';
import type { EndedBlock } from '@/domain/block/block';
import { ENDING_LABELS } from '@/domain/block/ending';
import { minutesText, spanText, spellOutUnits, timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';

export const OutcomeCard = memo(function OutcomeCard({
  block,
}: {
  block: EndedBlock;
}): ReactElement {
  const hourCycle = useApp().services.hourCycle();
  const [from, to] = [block.startedAt, block.endedAt].map((at) => timeOfDayText(at, hourCycle));
  const lengths = `Planned ${minutesText(block.plannedSec)} · worked ${spanText(block.actualSec)}`;
  const ending = ENDING_LABELS[block.ending];
  return (
    <ListCard
      title={block.taskTitle}
      aside={`${from}–${to}`}
      spokenLabel={`${block.taskTitle}. ${from} to ${to}. ${spellOutUnits(lengths)}. ${ending}`}
      onPress={() => router.navigate(`/outcome/${block.id}`)}
    >
      <View style={spreadStyle}>
        <Text variant="caption" color="mutedText">
          {lengths}
        </Text>
        <Text variant="caption" color="mutedText">
          {ending}
        </Text>
      </View>
    </ListCard>
  );
});
