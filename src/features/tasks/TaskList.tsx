import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { space } from '@/components/theme';
import { bodyPadding } from '@/features/screenFrame/Body';
import { DoneTasks } from './DoneTasks';
import { OpenTasks } from './OpenTasks';

/** How much of the end of the list is scrolled into sight: little enough to clear a keyboard. */
const LAST_ROWS_HEIGHT = 160;

interface TaskListProps {
  /** Each time that this rises, the list scrolls to its end as it next grows. */
  addedCount?: number;
  onPutInFront?: () => void;
  /** What stands above the tasks, and scrolls with them. */
  children?: ReactNode;
}

export function TaskList({ addedCount = 0, onPutInFront, children }: TaskListProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const shownCount = useRef(addedCount);

  function showAddedTask({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (shownCount.current === addedCount) return;
    shownCount.current = addedCount;
    scrollRef.current?.scrollTo({ y: Math.max(0, layout.y + layout.height - LAST_ROWS_HEIGHT) });
  }

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.content}
      >
        {children}
        <OpenTasks scrollRef={scrollRef} onPutInFront={onPutInFront} onListLayout={showAddedTask} />
        <DoneTasks />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ content: { ...bodyPadding, gap: space.sm } });
