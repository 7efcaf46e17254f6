import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { PinnedText } from '@/components/PinnedText';
import { spreadStyle } from '@/components/RowText';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { MIN_TARGET, space } from '@/components/theme';
import type { Task, TaskText } from '@/domain/task/task';
import { useApp } from '@/hooks/useApp';
import { useIsShort } from '@/hooks/useIsShort';

interface TaskCardProps {
  heading: string;
  task: TaskText & Pick<Task, 'id'>;
  action?: ReactNode;
  children?: ReactNode;
}

export function TaskCard({ heading, task, action, children }: TaskCardProps): ReactElement {
  const isOpen = useStore(useApp().tasks, ({ open }) => open.some(({ id }) => id === task.id));
  const isShort = useIsShort();
  const firstMove = task.firstMove ? `First move: ${task.firstMove}` : 'Add a first move';
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <PinnedText>
          <Text variant="overline" color="mutedText">
            {heading}
          </Text>
          {action}
        </PinnedText>
      </View>
      <Tappable
        aria-label={`${task.title}. ${firstMove}`}
        accessibilityHint="Edits the task"
        disabled={!isOpen}
        onPress={() =>
          router.navigate(`/task/${task.id}${task.firstMove ? '' : '?focus=firstMove'}`)
        }
        style={styles.task}
      >
        <Text variant="lead" numberOfLines={isShort ? 2 : 3}>
          {task.title}
        </Text>
        {(isOpen || task.firstMove !== null) && (
          <Text color={task.firstMove ? 'mutedText' : 'accentText'} numberOfLines={2}>
            {firstMove}
          </Text>
        )}
      </Tappable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  top: { ...spreadStyle, minHeight: MIN_TARGET },
  task: { paddingBottom: space.md },
});
