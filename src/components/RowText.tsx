import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

/** The layout of a row that holds a `RowText` beside an icon or a control. */
export const rowStyle: ViewStyle = { flexDirection: 'row', alignItems: 'center', gap: space.md };

/** The layout of a row with one thing at each end, which breaks in two when text is large. */
export const spreadStyle: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
  justifyContent: 'space-between',
  columnGap: space.md,
};

interface RowTextProps {
  label: string;
  detail?: string;
  maxLabelLines?: number;
}

export function RowText({ label, detail, maxLabelLines }: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <Text variant="label" numberOfLines={maxLabelLines}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color="mutedText">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
