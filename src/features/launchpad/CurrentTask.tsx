import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { RowButton } from '@/components/RowButton';
import { rowStyle } from '@/components/RowText';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { createStylesHook } from '@/components/useColors';
import type { EndedBlock } from '@/domain/block/block';
import type { Task } from '@/domain/task/task';
import { minutesText, spanText, spellOutUnits } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { TaskCard } from './TaskCard';

export function CurrentTask({ task }: { task: Task }): ReactElement {
  const { tasks } = useApp();
  const lastBlock = useStore(tasks, (state) => state.lastBlock);
  return (
    <TaskCard
      heading="One thing"
      task={task}
      action={<RowButton label="Mark done" icon="checkmark" onPress={() => tasks.markDone(task)} />}
    >
      {lastBlock && <LastTime block={lastBlock} />}
    </TaskCard>
  );
}

function LastTime({ block }: { block: EndedBlock }): ReactElement {
  const styles = useStyles();
  const text = `Last time: planned ${minutesText(block.plannedSec)}, worked ${spanText(block.actualSec)}`;
  return (
    <Tappable
      aria-label={spellOutUnits(text)}
      onPress={() => router.navigate(`/outcome/${block.id}`)}
      style={styles.row}
    >
      <Text variant="caption" color="mutedText" style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" color="mutedText" size={16} />
    </Tappable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { ...rowStyle, borderTopWidth: 1, borderColor: colors.line },
  text: { flex: 1 },
}));
