import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { Body } from '@/features/screenFrame/Body';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { DataLinks } from './DataLinks';

export function FromAnotherDeviceSheet(): ReactElement {
  return (
    <SheetFrame title="From another device">
      <Body>
        <Text color="mutedText">
          Either way brings your tasks, History, saved timers and notes.
        </Text>
        <DataLinks
          syncDetail="Enter a code from your other device, or your recovery words."
          importDetail="Import the files that you exported there."
        />
      </Body>
    </SheetFrame>
  );
}
