import { useCallback, type ReactElement } from 'react';
import { Text } from '@/components/Text';
import type { LiveBlock } from '@/domain/block/block';
import { nextElapsedStep, overSec } from '@/domain/block/blockTime';
import type { Instant } from '@/domain/time/time';
import { overText, spellOutUnits } from '@/domain/time/timeText';
import { useSetting } from '@/hooks/useSetting';
import { useTime } from '@/hooks/useTime';

export function OverLine({ block }: { block: LiveBlock }): ReactElement {
  const showSeconds = useSetting('showSeconds');
  const nextChange = useCallback(
    (now: Instant) => nextElapsedStep(block, now, showSeconds && overSec(block, now) < 60 ? 1 : 60),
    [block, showSeconds],
  );
  const over = overSec(block, useTime(nextChange));
  return (
    <Text
      variant="heading"
      centered
      aria-label={spellOutUnits(overText(over, { showSeconds: false }))}
    >
      {overText(over, { showSeconds })}
    </Text>
  );
}
