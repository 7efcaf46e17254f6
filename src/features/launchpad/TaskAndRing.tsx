import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/components/theme';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsPhoneOnItsSide } from '@/hooks/useIsPhoneOnItsSide';
import { LaunchpadTimeCue } from './LaunchpadTimeCue';

interface TaskAndRingProps {
  task: ReactElement;
  /** Under the ring, or under the task where the two stand side by side. */
  choices?: ReactElement;
  /** The ring. */
  children: ReactNode;
}

export function TaskAndRing({ task, choices, children }: TaskAndRingProps): ReactElement {
  const isSideBySide = useIsPhoneOnItsSide();
  const gap = useIsShort() ? space.md : space.xxl;
  return (
    <View style={[styles.both, { gap }, isSideBySide && styles.sideBySide]}>
      <View style={[styles.task, isSideBySide && styles.taskSide]}>
        <LaunchpadTimeCue />
        {task}
        {isSideBySide && choices}
      </View>
      <View style={[styles.ring, { gap }, isSideBySide && styles.ringSide]}>
        {children}
        {!isSideBySide && choices}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  taskSide: { flex: 2 },
  ringSide: { flex: 1 },
  task: { gap: space.sm },
  // From the top and not centred, so that the chips stay put when the undo bar comes and goes.
  ring: { flexGrow: 1 },
});
