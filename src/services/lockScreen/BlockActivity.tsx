import { HStack, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { LockScreenBlock } from '@/domain/block/lockScreenBlock';

/** Runs in the widget extension, where nothing exists but its arguments and the views above. */
export function BlockActivity(
  block: LockScreenBlock,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const ringColor = '#8C8FB8';
  const yearMs = 365 * 24 * 60 * 60 * 1000;
  const lower = new Date(block.countsFrom);
  const isOver = block.isOver || environment.isStale;

  const ring = (size: number): ReactElement => (
    <ProgressView
      timerInterval={{ lower, upper: new Date(block.emptyAt) }}
      countsDown
      modifiers={[
        progressViewStyle('circular'),
        labelsHidden(),
        tint(ringColor),
        frame({ width: size, height: size }),
      ]}
    />
  );
  // The digits stop at the end of their interval, so it reaches far beyond the plan.
  const elapsed = (size: number, maxWidth: number): ReactElement => (
    <Text
      timerInterval={{ lower, upper: new Date(block.emptyAt + yearMs) }}
      countsDown={false}
      modifiers={[font({ size }), monospacedDigit(), frame({ maxWidth, alignment: 'leading' })]}
    />
  );
  const title = (
    <Text modifiers={[font({ size: 15, weight: 'semibold' }), lineLimit(1)]}>{block.title}</Text>
  );
  const detail = (text: string): ReactElement => (
    <Text
      modifiers={[
        font({ size: 13 }),
        foregroundStyle({ type: 'hierarchical', style: 'secondary' }),
      ]}
    >
      {text}
    </Text>
  );
  const caption = detail(isOver ? `${block.caption} · running over` : block.caption);

  const summary = (
    <HStack spacing={14} modifiers={[padding({ all: 14 })]}>
      {ring(48)}
      {block.showSeconds ? (
        <VStack alignment="leading" spacing={2}>
          {title}
          {elapsed(28, 160)}
          {caption}
        </VStack>
      ) : (
        <VStack alignment="leading" spacing={2}>
          {title}
          {caption}
        </VStack>
      )}
      <Spacer />
      <Link destination={block.stopUrl}>
        <Text modifiers={[font({ size: 17, weight: 'semibold' }), padding({ all: 12 })]}>Stop</Text>
      </Link>
    </HStack>
  );
  // For the watch, which has its own Stop in its app.
  const smallSummary = (
    <HStack spacing={8} modifiers={[padding({ all: 8 })]}>
      {ring(32)}
      <VStack alignment="leading" spacing={2}>
        {title}
        {block.showSeconds ? elapsed(20, 100) : detail(`Planned until ${block.plannedEndText}`)}
      </VStack>
      <Spacer />
    </HStack>
  );

  return {
    banner: summary,
    bannerSmall: smallSummary,
    compactLeading: ring(20),
    compactTrailing: block.showSeconds ? elapsed(14, 58) : detail(`to ${block.plannedEndText}`),
    minimal: ring(20),
    expandedBottom: summary,
  };
}
