import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { MIN_TARGET, space } from '@/components/theme';
import type { Task } from '@/domain/task/task';
import { useApp } from '@/hooks/useApp';

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface TaskCardProps {
  task: Task;
  position: number;
}

export function TaskCard({ task, position }: TaskCardProps): ReactElement {
  const { tasks, services } = useApp();

  async function moveByAction({ nativeEvent }: AccessibilityActionEvent): Promise<void> {
    const count = tasks.getState().open.length;
    const target = nativeEvent.actionName === 'moveUp' ? position - 1 : position + 1;
    if (target < 0 || target >= count) return;
    if (await tasks.move(task.id, target)) services.display.announce(`${target + 1} of ${count}`);
  }

  return (
    <Card style={styles.card}>
      <Tappable
        aria-label={`Done with ${task.title}`}
        onPress={() => tasks.markDone(task)}
        style={styles.square}
      >
        <Icon name="ellipse-outline" color="mutedText" size={24} />
      </Tappable>
      <View style={styles.middle}>
        <Tappable
          aria-label={`Edit ${task.title}`}
          accessibilityActions={MOVES}
          onAccessibilityAction={(event) => void moveByAction(event)}
          onPress={() => router.navigate(`/task/${task.id}`)}
          style={styles.text}
        >
          <Text variant="label" numberOfLines={3}>
            {task.title}
          </Text>
          {task.firstMove !== null && (
            <Text variant="caption" color="mutedText" numberOfLines={2}>
              {task.firstMove}
            </Text>
          )}
        </Tappable>
        {position === 0 ? (
          <Text variant="overline" color="mutedText" style={styles.inFront}>
            In front
          </Text>
        ) : (
          <Tappable
            aria-label={`Put in front: ${task.title}`}
            onPress={() => tasks.move(task.id, 0)}
            style={styles.toFront}
          >
            <Icon name="arrow-up" color="accentText" size={16} />
            <Text variant="caption" color="accentText">
              Put in front
            </Text>
          </Tappable>
        )}
      </View>
      <Sortable.Handle style={styles.square}>
        <Icon name="reorder-two" color="mutedText" size={24} />
      </Sortable.Handle>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: space.xs,
    paddingBottom: 0,
  },
  square: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  middle: { flex: 1 },
  text: { paddingTop: space.md - 1 },
  inFront: { paddingTop: space.sm, paddingBottom: space.lg },
  toFront: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: space.xs },
});
