import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { corner, PINNED_TEXT_SCALE, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import type { LiveBlock } from '@/domain/block/block';
import { elapsedText } from '@/domain/time/timeText';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { useSetting } from '@/hooks/useSetting';

/** Leads back to a minimised block. */
export function BlockPill({ block }: { block: LiveBlock }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`Back to ${block.taskTitle}`}
      onPress={() => router.navigate('/block')}
      style={styles.pill}
    >
      {block.state === 'running' && <PillTime block={block} />}
      <Text
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        color="onBar"
        numberOfLines={1}
        style={styles.title}
      >
        {block.taskTitle}
      </Text>
      <Icon name="chevron-up" color="onBar" size={18} />
    </Tappable>
  );
}

function PillTime({ block }: { block: LiveBlock }): ReactElement {
  const showSeconds = useSetting('showSeconds');
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      variant="label"
      color="onBar"
      style={styles.time}
    >
      {elapsedText(useElapsedSec(block), { showSeconds })}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    maxWidth: '85%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.xl,
    backgroundColor: colors.bar,
  },
  time: { fontVariant: ['tabular-nums'] },
  title: { flexShrink: 1 },
}));
