import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { MIN_TARGET, PINNED_TEXT_SCALE, space } from '@/components/theme';

/** The margins of a row between the title and the screen's content. */
export const underTitle = { marginHorizontal: space.lg, marginBottom: space.sm };

interface TitleRowProps {
  title: string;
  action?: ReactNode;
}

export function TitleRow({ title, action }: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="title"
        style={styles.title}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET + 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { flexShrink: 1 },
});
