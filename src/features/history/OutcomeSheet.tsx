import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { ENDING_LABELS } from '@/domain/block/ending';
import type { Instant } from '@/domain/time/time';
import { minutesText, momentText, spanText } from '@/domain/time/timeText';
import { Body } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useToday';
import { EndTimeForm } from './EndTimeForm';

export function OutcomeSheet(): ReactElement {
  const { history, services } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const block = useStore(history, (state) => state.items.find((item) => item.id === id));
  const [isChangingEnd, setIsChangingEnd] = useState(false);
  const today = useToday();
  if (!block) return <CloseSheet />;

  async function changeEnd(endedAt: Instant): Promise<void> {
    if (await history.changeEnd(id, endedAt)) setIsChangingEnd(false);
  }

  return (
    <SheetFrame title="Block">
      <Body>
        <Card>
          <Text variant="heading">{block.taskTitle}</Text>
          <Fact name="Started" value={momentText(block.startedAt, today, services.hourCycle())} />
          <Fact name="Ended" value={momentText(block.endedAt, today, services.hourCycle())} />
          <Fact name="Planned" value={minutesText(block.plannedSec)} />
          <Fact name="Worked" value={spanText(block.actualSec)} />
          <Fact name="Ending" value={ENDING_LABELS[block.ending]} />
        </Card>
        {isChangingEnd ? (
          <EndTimeForm block={block} onSubmit={changeEnd} />
        ) : (
          <>
            <Button label="Change end time" kind="soft" onPress={() => setIsChangingEnd(true)} />
            <Button
              label="Remove"
              kind="plain"
              icon="trash-outline"
              onPress={() => history.remove(id)}
            />
          </>
        )}
      </Body>
    </SheetFrame>
  );
}
