import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PinnedText } from '@/components/PinnedText';
import { Text } from '@/components/Text';
import { column, space } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { useIsShort } from '@/hooks/useIsShort';
import { BlockRing } from './BlockRing';
import { PlanLine } from './PlanLine';
import { PromptSpace } from './PromptSpace';
import { RunningFooter } from './RunningFooter';
import { TimeOfDay } from './TimeOfDay';

/** It does not scroll: on a small screen the ring shrinks, so the line and Stop stay in sight. */
export function Running({ block }: { block: LiveBlock }): ReactElement {
  const { width, height } = useWindowDimensions();
  const lineCount = useIsShort() ? 1 : 2;

  const taskAndRing = (
    <View style={styles.taskAndRing}>
      <View>
        <Text role="heading" variant="lead" centered numberOfLines={lineCount}>
          {block.taskTitle}
        </Text>
        {block.firstMove !== null && (
          <Text color="mutedText" centered numberOfLines={lineCount}>
            {block.firstMove}
          </Text>
        )}
      </View>
      <BlockRing block={block} />
    </View>
  );
  const planAndButtons = (
    <>
      <View style={styles.plan}>
        <PlanLine block={block} />
        <TimeOfDay block={block} />
      </View>
      <PromptSpace block={block} />
      <RunningFooter isStopping={block.state === 'stopping'} />
    </>
  );

  return (
    <PinnedText>
      {width > height ? (
        <View style={styles.sideBySide}>
          <View style={styles.ringSide}>{taskAndRing}</View>
          <View style={styles.textSide}>{planAndButtons}</View>
        </View>
      ) : (
        <View style={styles.stacked}>
          {taskAndRing}
          {planAndButtons}
        </View>
      )}
    </PinnedText>
  );
}

const styles = StyleSheet.create({
  stacked: { ...column, flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  ringSide: { flex: 2, maxWidth: 520 },
  textSide: { flex: 3, maxWidth: 520, height: '100%', maxHeight: 440, alignSelf: 'center' },
  // Of the height that is left over, most goes here and the rest to the prompt's space.
  taskAndRing: {
    flexGrow: 7,
    justifyContent: 'flex-end',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  plan: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
