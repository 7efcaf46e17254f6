import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { useCuesOffText } from './useCuesOffText';

/** Goes wherever a cue is named. It draws nothing while the system delivers cues. */
export function CuesOffLine({ centered }: { centered?: boolean }): ReactElement | null {
  const text = useCuesOffText();
  if (!text) return null;
  return (
    <Text variant="caption" centered={centered}>
      {text.cause}. {text.effect}
    </Text>
  );
}
