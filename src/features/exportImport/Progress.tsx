import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { corner } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';

export function Progress({ step, share }: { step: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  const styles = useStyles();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={step}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="label">{step}</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: corner.sm, backgroundColor: colors.line },
  done: { height: 8, borderRadius: corner.sm, backgroundColor: colors.accent },
}));
