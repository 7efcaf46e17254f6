import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinnedText } from '@/components/PinnedText';
import { Text } from '@/components/Text';
import { MIN_TARGET, space } from '@/components/theme';

/** The margins of a row between the title and the screen's content. */
export const underTitle = { marginHorizontal: space.lg, marginBottom: space.sm };

interface TitleRowProps {
  title: string;
  action?: ReactNode;
}

export function TitleRow({ title, action }: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <PinnedText>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {action}
      </PinnedText>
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
  title: { flexShrink: 1, minWidth: 80 },
});
