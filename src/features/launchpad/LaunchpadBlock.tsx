import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { PinnedText } from '@/components/PinnedText';
import { space } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { taskOf } from '@/domain/block/blockLife';
import { BlockRing } from '@/features/running/BlockRing';
import { PlanLine } from '@/features/running/PlanLine';
import { LaunchpadLayout, mainButtonStyle } from './LaunchpadLayout';
import { TaskAndRing } from './TaskAndRing';
import { TaskCard } from './TaskCard';
import { TasksButton } from './TasksButton';

const HEADINGS: Record<LiveBlock['state'], string> = {
  runway: 'Waiting until you are ready',
  running: 'Running',
  stopping: 'Stopped',
};

export function LaunchpadBlock({ block }: { block: LiveBlock }): ReactElement {
  // This tab stays mounted under Running, so its ring is drawn only while the tab is in front.
  const isFocused = useIsFocused();
  return (
    <LaunchpadLayout
      buttons={
        <>
          <Button
            label="Back to the timer"
            onPress={() => router.navigate('/block')}
            style={mainButtonStyle}
          />
          <TasksButton />
        </>
      }
    >
      <TaskAndRing task={<TaskCard heading={HEADINGS[block.state]} task={taskOf(block)} />}>
        {isFocused && (
          <View style={styles.centred}>
            <BlockRing block={block} />
            <PinnedText>
              <PlanLine block={block} />
            </PinnedText>
          </View>
        )}
      </TaskAndRing>
    </LaunchpadLayout>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
