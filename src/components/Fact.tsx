import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';
import { spellOutUnits } from '@/domain/time/timeText';

export function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${name}: ${spellOutUnits(value)}`} style={styles.fact}>
      <Text color="mutedText">{name}</Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
});
