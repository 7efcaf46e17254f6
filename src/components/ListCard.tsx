import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

interface ListCardProps {
  title: string;
  spokenLabel?: string;
  onPress: () => void;
  children: ReactNode;
}

/** A row of a list that opens something. */
export function ListCard({
  title,
  spokenLabel = title,
  onPress,
  children,
}: ListCardProps): ReactElement {
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: space.sm }, card: { gap: space.xs } });
