import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { spreadStyle } from './RowText';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

interface ListCardProps {
  title: string;
  /** Small text at the end of the title's line. */
  aside?: string;
  spokenLabel?: string;
  onPress: () => void;
  children: ReactNode;
}

/** A row of a list that opens something. */
export function ListCard({
  title,
  aside,
  spokenLabel = title,
  onPress,
  children,
}: ListCardProps): ReactElement {
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <View style={spreadStyle}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {aside !== undefined && (
            <Text variant="caption" color="mutedText">
              {aside}
            </Text>
          )}
        </View>
        {children}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  card: { gap: space.xs },
  title: { flexGrow: 1, flexBasis: '50%' },
});
