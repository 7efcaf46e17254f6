import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import { useApp } from '@/hooks/useApp';
import { soundsOnlyInApp } from '@/state/stores/consentStore';

/** Goes wherever a cue is named. It draws nothing while the system delivers cues. */
export function OnlyInAppLine({ centered }: { centered?: boolean }): ReactElement | null {
  if (!useStore(useApp().consent, soundsOnlyInApp)) return null;
  return (
    <Text variant="caption" centered={centered}>
      Cues are off in system settings, so they sound only while Leeway is open.
    </Text>
  );
}
