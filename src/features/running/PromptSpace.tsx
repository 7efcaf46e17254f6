import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { nextPromptChange, promptFor } from '@/domain/block/runningOver';
import type { Instant } from '@/domain/time/time';
import { CuesOffNotice } from '@/features/cues/CuesOffNotice';
import { useSetting } from '@/hooks/useSetting';
import { useTime } from '@/hooks/useTime';
import { OverLine } from './OverLine';
import { PromptAnswers } from './PromptAnswers';

/** Room for the tallest prompt, so that nothing else on screen moves when one comes or goes. */
const RESERVED_HEIGHT = 158;

export function PromptSpace({ block }: { block: LiveBlock }): ReactElement {
  const nextChange = useCallback((now: Instant) => nextPromptChange(block, now), [block]);
  const prompt = promptFor(block, useSetting('cueCeiling'), useTime(nextChange));
  const minHeight = RESERVED_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View style={[styles.space, { minHeight }]}>
      {prompt && <OverLine block={block} />}
      {prompt && <PromptAnswers block={block} prompt={prompt} />}
      {!prompt && block.state === 'running' && <CuesOffNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { gap: space.sm, marginTop: space.sm },
});
