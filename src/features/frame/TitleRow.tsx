import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
