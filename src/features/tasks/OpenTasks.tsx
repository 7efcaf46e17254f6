import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { Task } from '@/domain/task/task';
import { useApp } from '@/hooks/useApp';
import { TaskRow } from './TaskRow';

/** A list that can be dragged has to mount every row, so a long one is shown a part at a time. */
const SHOWN_AT_A_TIME = 30;

interface OpenTasksProps {
  /** The scroll view around the list, which a drag near its edge scrolls. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onPutInFront?: () => void;
  onListLayout?: (event: LayoutChangeEvent) => void;
}

export function OpenTasks({ scrollRef, onPutInFront, onListLayout }: OpenTasksProps): ReactElement {
  const { tasks } = useApp();
  const open = useStore(tasks, (state) => state.open);
  const [shownCount, setShownCount] = useState(SHOWN_AT_A_TIME);
  const [refusedDrags, setRefusedDrags] = useState(0);
  const renderTask = useCallback<SortableGridRenderItem<Task>>(
    ({ item, index }) => <TaskRow task={item} position={index} onPutInFront={onPutInFront} />,
    [onPutInFront],
  );

  async function drop({ key, fromIndex, toIndex }: SortableGridDragEndParams<Task>): Promise<void> {
    if (fromIndex === toIndex) return;
    // The grid keeps the dragged order by itself. A new key makes it show the stored one again.
    if (!(await tasks.move(key, toIndex))) setRefusedDrags(refusedDrags + 1);
  }

  if (open.length === 0)
    return <EmptyState icon="list" title="No open tasks" detail="Add one when you are ready." />;
  return (
    <>
      <View style={styles.hint}>
        <Icon name="arrow-up" color="mutedText" size={14} />
        <Text variant="caption" color="mutedText" style={styles.hintText}>
          Put in front makes a task your one thing.
        </Text>
      </View>
      <Card onLayout={onListLayout} style={styles.list}>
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
        />
      </Card>
      {open.length > shownCount && (
        <Button
          label="Show more tasks"
          kind="plain"
          onPress={() => setShownCount(shownCount + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hintText: { flex: 1 },
  list: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
