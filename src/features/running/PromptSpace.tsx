import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TARGET, PINNED_TEXT_SCALE, space, TEXT_STYLES } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { ComingCues } from '@/features/cues/ComingCues';
import { useApp } from '@/hooks/useApp';
import { areCuesOff } from '@/state/stores/consentStore';
import { PromptAnswers } from './PromptAnswers';

const { body, caption } = TEXT_STYLES;

/** Holds whatever comes and goes. Its height does not depend on that, so nothing else moves. */
export function PromptSpace({ block }: { block: LiveBlock }): ReactElement {
  const textScale = Math.min(PINNED_TEXT_SCALE, useWindowDimensions().fontScale);
  const linesAboutCues = useStore(useApp().consent, areCuesOff) ? 3 : 1;
  const linesOfPrompt = textScale > 1 ? 2 : 1;
  const textHeight =
    (linesOfPrompt * body.lineHeight + linesAboutCues * caption.lineHeight) * textScale;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.space, { flexBasis: textHeight + MIN_TARGET + 2 * space.sm }]}
      contentContainerStyle={styles.content}
    >
      <PromptAnswers block={block} />
      <ComingCues block={block} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.sm },
});
