import type { ReactElement } from 'react';
import { CueSettings } from '@/features/cues/CueSettings';
import { Body } from '@/features/screenFrame/Body';
import { TabFrame } from '@/features/screenFrame/TabFrame';
import { BlockSettings } from './BlockSettings';
import { LookSettings } from './LookSettings';
import { MoreSettings } from './MoreSettings';

export function SettingsScreen(): ReactElement {
  return (
    <TabFrame title="Settings">
      <Body>
        <CueSettings />
        <BlockSettings />
        <LookSettings />
        <MoreSettings />
      </Body>
    </TabFrame>
  );
}
