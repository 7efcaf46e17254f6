import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import type { LiveBlock } from '@/domain/block/block';
import { usePlanText } from '@/hooks/usePlanText';

export function PlanLine({ block }: { block: LiveBlock }): ReactElement {
  const { shown, spoken } = usePlanText(block);
  return (
    <Text variant="lead" centered aria-label={spoken} style={{ fontVariant: ['tabular-nums'] }}>
      {shown}
    </Text>
  );
}
