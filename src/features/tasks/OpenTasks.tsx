import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { space } from '@/components/theme';
import type { Task } from '@/domain/task/task';
import { bodyPadding } from '@/features/screenFrame/Body';
import { useApp } from '@/hooks/useApp';
import { NewTaskField } from './NewTaskField';
import { TaskCard } from './TaskCard';

/** A list that can be dragged has to mount every row, so a long one is shown a part at a time. */
const SHOWN_AT_A_TIME = 30;

const renderTask: SortableGridRenderItem<Task> = ({ item, index }) => (
  <TaskCard task={item} position={index} />
);

interface OpenTasksProps {
  autoFocus?: boolean;
  /** What stands above the tasks, and scrolls with them. */
  children?: ReactNode;
}

export function OpenTasks({ autoFocus, children }: OpenTasksProps): ReactElement {
  const { tasks } = useApp();
  const open = useStore(tasks, (state) => state.open);
  const [shownCount, setShownCount] = useState(SHOWN_AT_A_TIME);
  const [refusedDrags, setRefusedDrags] = useState(0);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  async function drop({ key, fromIndex, toIndex }: SortableGridDragEndParams<Task>): Promise<void> {
    if (fromIndex === toIndex) return;
    // The grid keeps the dragged order by itself. A new key makes it show the stored one again.
    if (!(await tasks.move(key, toIndex))) setRefusedDrags(refusedDrags + 1);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    >
      {children}
      <NewTaskField label="New task" autoFocus={autoFocus} />
      {open.length === 0 && (
        <EmptyState icon="list" title="No open tasks" detail="Add one when you are ready." />
      )}
      <Sortable.Grid
        key={refusedDrags}
        data={open.slice(0, shownCount)}
        renderItem={renderTask}
        onDragEnd={(drag) => void drop(drag)}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        rowGap={space.md}
      />
      {open.length > shownCount && (
        <Button
          label="Show more tasks"
          kind="plain"
          onPress={() => setShownCount(shownCount + SHOWN_AT_A_TIME)}
        />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...bodyPadding, gap: space.lg } });
