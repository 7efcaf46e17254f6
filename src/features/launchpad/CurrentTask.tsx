import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { Task } from '@/domain/task/task';
import { useApp } from '@/hooks/useApp';

/** Below this height, a third line of title would push Start off the screen. */
const SHORT_WINDOW = 640;

export function CurrentTask({ task }: { task: Task }): ReactElement {
  const { tasks } = useApp();
  const titleLines = useWindowDimensions().height < SHORT_WINDOW ? 2 : 3;
  const firstMove = task.firstMove ? `First move: ${task.firstMove}` : 'Add a first move';
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="overline" color="mutedText">
          One thing
        </Text>
        <Tappable
          aria-label="Done with this"
          onPress={() => tasks.markDone(task)}
          style={styles.done}
        >
          <Icon name="checkmark" color="accentText" size={18} />
          <Text variant="caption" color="accentText">
            Done with this
          </Text>
        </Tappable>
      </View>
      <Tappable
        aria-label={`${task.title}. ${firstMove}`}
        accessibilityHint="Edits the task"
        onPress={() => router.navigate(`/task/${task.id}`)}
        style={styles.task}
      >
        <Text variant="lead" numberOfLines={titleLines}>
          {task.title}
        </Text>
        <Text color={task.firstMove ? 'mutedText' : 'accentText'} numberOfLines={2}>
          {firstMove}
        </Text>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  done: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  task: { gap: space.xs },
});
