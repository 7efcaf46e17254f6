import { type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { plannedEnd } from '@/domain/block/blockTime';
import { isOver } from '@/domain/block/runningOver';
import { CuesOffNotice } from '@/features/cues/CuesOffNotice';
import { useTimeAt } from '@/hooks/useTimeAt';
import { OverLine } from './OverLine';
import { PromptAnswers } from './PromptAnswers';

/** Room for the tallest prompt, so that nothing else on screen moves when one comes or goes. */
const RESERVED_HEIGHT = 158;

export function PromptSpace({ block }: { block: LiveBlock }): ReactElement {
  const hasPlanPassed = isOver(block, useTimeAt(plannedEnd(block)));
  const minHeight = RESERVED_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View style={[styles.space, { minHeight }]}>
      {hasPlanPassed && <OverLine block={block} />}
      <PromptAnswers block={block} />
      {!hasPlanPassed && block.state === 'running' && <CuesOffNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { gap: space.sm, marginTop: space.sm },
});
