import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spellOutUnits } from '@/domain/time/timeText';
import { spreadStyle } from './RowText';
import { Text } from './Text';

export function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${name}: ${spellOutUnits(value)}`} style={spreadStyle}>
      <Text color="mutedText">{name}</Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}
