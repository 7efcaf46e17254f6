import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { space } from '@/components/theme';
import { CountdownsButton } from '@/features/countdowns/CountdownsButton';
import { OnlyInAppLine } from '@/features/cues/OnlyInAppLine';
import { TimeCueRow } from '@/features/cues/TimeCueRow';
import { Body } from '@/features/screenFrame/Body';
import { TabFrame } from '@/features/screenFrame/TabFrame';
import { useApp } from '@/hooks/useApp';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { CurrentTask } from './CurrentTask';
import { FirstTask } from './FirstTask';
import { StartForm } from './StartForm';
import { TasksButton } from './TasksButton';

/** How much of the window lies between the length field and the foot of Start. */
const FIELD_TO_START_SHARE = 0.3;

export function LaunchpadScreen(): ReactElement {
  const task = useStore(useApp().tasks, (state) => state.open[0]);
  const live = useLiveBlock();
  const { height } = useWindowDimensions();

  return (
    <TabFrame title="Now" action={<CountdownsButton />}>
      <Body
        keyboardClearance={task ? height * FIELD_TO_START_SHARE : undefined}
        style={styles.body}
      >
        {task ? <CurrentTask task={task} /> : <FirstTask />}
        <TimeCueRow>
          <OnlyInAppLine />
        </TimeCueRow>
        {task && !live && <StartForm task={task} />}
        {task && live && (
          <>
            <Button label="Back to your block" onPress={() => router.navigate('/block')} />
            <TasksButton />
          </>
        )}
      </Body>
    </TabFrame>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, gap: space.md, paddingBottom: space.lg } });
