import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { MIN_TARGET, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import type { Task } from '@/domain/task/task';
import { useApp } from '@/hooks/useApp';

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface TaskRowProps {
  task: Task;
  position: number;
  onPutInFront?: () => void;
}

export function TaskRow({ task, position, onPutInFront }: TaskRowProps): ReactElement {
  const { tasks, services } = useApp();
  const styles = useStyles();

  async function moveByAction({ nativeEvent }: AccessibilityActionEvent): Promise<void> {
    const count = tasks.getState().open.length;
    const target = nativeEvent.actionName === 'moveUp' ? position - 1 : position + 1;
    if (target < 0 || target >= count) return;
    if (await tasks.move(task.id, target)) services.display.announce(`${target + 1} of ${count}`);
  }

  async function putInFront(): Promise<void> {
    if (await tasks.move(task.id, 0)) onPutInFront?.();
  }

  return (
    <View style={[styles.row, position > 0 && styles.divided]}>
      <Tappable
        aria-label={`Mark done: ${task.title}`}
        onPress={() => tasks.markDone(task)}
        style={styles.square}
      >
        <Icon name="square-outline" color="mutedText" />
      </Tappable>
      <Tappable
        aria-label={`Edit ${task.title}`}
        accessibilityActions={MOVES}
        onAccessibilityAction={(event) => void moveByAction(event)}
        onPress={() => router.navigate(`/task/${task.id}`)}
        style={styles.title}
      >
        <Text numberOfLines={3}>{task.title}</Text>
      </Tappable>
      {position === 0 ? (
        <Text variant="overline" color="mutedText" allowFontScaling={false}>
          In front
        </Text>
      ) : (
        <Tappable
          aria-label={`Put in front: ${task.title}`}
          onPress={putInFront}
          style={styles.square}
        >
          <Icon name="arrow-up" color="accentText" size={20} />
        </Tappable>
      )}
      <Sortable.Handle style={styles.square}>
        <Icon name="reorder-two" color="mutedText" size={20} />
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  square: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1, justifyContent: 'center', paddingRight: space.xs },
}));
