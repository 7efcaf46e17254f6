import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import type { BlockWithNextStart } from '@/data/blocks';
import type { EndedBlock } from '@/domain/block/block';
import { ENDING_LABELS, ENDING_MEANINGS } from '@/domain/block/ending';
import type { Instant } from '@/domain/time/time';
import { minutesText, momentText, spanText } from '@/domain/time/timeText';
import { Body } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { EndTimeForm } from './EndTimeForm';

export function OutcomeSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useRecord(useApp().history.observeBlock, id);
  if (found === null) return <CloseSheet />;
  return (
    <SheetFrame title="Block">
      <Body>{found?.block.state === 'ended' && <Outcome {...found} block={found.block} />}</Body>
    </SheetFrame>
  );
}

function Outcome({
  block,
  nextStartedAt,
}: BlockWithNextStart & { block: EndedBlock }): ReactElement {
  const { history, services } = useApp();
  const [isChangingEnd, setIsChangingEnd] = useState(false);
  const today = useToday();

  async function changeEnd(endedAt: Instant): Promise<void> {
    if (await history.changeEnd(block.id, endedAt)) setIsChangingEnd(false);
  }

  return (
    <>
      <Card>
        <Text variant="heading">{block.taskTitle}</Text>
        <Fact name="Started" value={momentText(block.startedAt, today, services.hourCycle())} />
        <Fact name="Ended" value={momentText(block.endedAt, today, services.hourCycle())} />
        <Fact name="Planned" value={minutesText(block.plannedSec)} />
        <Fact name="Worked" value={spanText(block.actualSec)} />
        <Fact name="Ending" value={ENDING_LABELS[block.ending]} />
        <Text variant="caption" color="mutedText">
          {ENDING_MEANINGS[block.ending]}
        </Text>
      </Card>
      {isChangingEnd ? (
        <EndTimeForm
          block={block}
          nextStartedAt={nextStartedAt}
          onSubmit={changeEnd}
          onCancel={() => setIsChangingEnd(false)}
        />
      ) : (
        <>
          <Button label="Change end time" kind="soft" onPress={() => setIsChangingEnd(true)} />
          <Button
            label="Remove"
            kind="plain"
            icon="trash-outline"
            onPress={() => history.remove(block.id)}
          />
        </>
      )}
    </>
  );
}
