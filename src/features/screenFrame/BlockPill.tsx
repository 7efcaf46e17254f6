import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import type { LiveBlock } from '@/domain/block/block';
import { usePlanText } from '@/hooks/usePlanText';

/** Leads back to a minimised block. */
export function BlockPill({ block }: { block: LiveBlock }): ReactElement {
  const plan = usePlanText(block);
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`Back to ${block.taskTitle}. ${plan.spoken}`}
      onPress={() => router.navigate('/block')}
      style={styles.pill}
    >
      <Text variant="label" color="onBar" style={styles.plan}>
        {plan.shown}
      </Text>
      <Text color="onBar" numberOfLines={1} style={styles.title}>
        {block.taskTitle}
      </Text>
      <Icon name="chevron-up" color="onBar" size={18} />
    </Tappable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.xl,
    backgroundColor: colors.bar,
  },
  plan: { fontVariant: ['tabular-nums'] },
  title: { flex: 1 },
}));
