import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PinnedText } from '@/components/PinnedText';
import { Text } from '@/components/Text';
import { corner, space } from '@/components/theme';
import { NewTaskField } from '@/features/tasks/NewTaskField';
import { useApp } from '@/hooks/useApp';
import { useIsShort } from '@/hooks/useIsShort';
import mark from '../../../assets/mark.png';
import { LaunchpadLayout } from './LaunchpadLayout';
import { TasksButton } from './TasksButton';
import { LaunchpadTimeCue } from './LaunchpadTimeCue';

/** The Launchpad while there is no open task. */
export function FirstTask(): ReactElement {
  const hasDoneTasks = useStore(useApp().tasks, (state) => state.hasDone);
  const isShort = useIsShort();
  const wayIn = (
    <Button
      label="Moving from another device?"
      kind="plain"
      onPress={() => router.navigate('/moving')}
      style={styles.wayIn}
    />
  );
  return (
    <LaunchpadLayout buttons={hasDoneTasks ? <TasksButton /> : wayIn}>
      <LaunchpadTimeCue />
      <View style={[styles.welcome, !isShort && styles.roomy]}>
        <Image source={mark} aria-hidden style={styles.mark} />
        <PinnedText>
          <Text role="heading" variant="lead">
            Leeway
          </Text>
          <Text color="mutedText" centered>
            {'One task, one length.\nStop early or run over. Both are fine.'}
          </Text>
        </PinnedText>
      </View>
      <Card>
        {/* Someone who has just marked their last task done is not asked to type another. */}
        <NewTaskField
          label="What's one thing?"
          labelVariant="lead"
          placeholder="A few words"
          icon="arrow-forward"
          autoFocus={!hasDoneTasks}
        />
      </Card>
    </LaunchpadLayout>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.sm },
  roomy: { paddingTop: space.xxl, paddingBottom: space.lg },
  mark: { width: 64, height: 64, borderRadius: corner.md },
  wayIn: { flexShrink: 1 },
});
