import type { ReactElement } from 'react';
import { PinnedText } from '@/components/PinnedText';
import { CuesOffLine } from '@/features/cues/CuesOffLine';
import { TimeCueRow } from '@/features/cues/TimeCueRow';

export function LaunchpadTimeCue(): ReactElement {
  return (
    <PinnedText>
      <TimeCueRow>
        <CuesOffLine />
      </TimeCueRow>
    </PinnedText>
  );
}
