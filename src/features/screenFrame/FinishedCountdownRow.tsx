import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { corner, PINNED_TEXT_SCALE, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { useFinishedText } from './useFinishedText';

interface FinishedCountdownRowProps {
  style?: StyleProp<ViewStyle>;
  /** What to show while nothing has finished. */
  otherwise?: ReactElement;
}

/** One quiet row that names what has finished, and opens it. */
export function FinishedCountdownRow({
  style,
  otherwise,
}: FinishedCountdownRowProps): ReactElement | undefined {
  const text = useFinishedText();
  const styles = useStyles();
  if (!text) return otherwise;
  return (
    <Tappable
      aria-label={text}
      onPress={() => router.navigate('/countdowns')}
      style={[styles.row, style]}
    >
      <Icon name="hourglass-outline" color="accentText" size={18} />
      <Text
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        variant="label"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon name="chevron-forward" color="mutedText" size={16} />
    </Tappable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.xl,
    backgroundColor: colors.accentSoft,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
