import type { ReactElement } from 'react';
import { Body } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { EndTimeForm } from '@/features/history/EndTimeForm';
import { useApp } from '@/hooks/useApp';
import { useLiveBlock } from '@/hooks/useLiveBlock';

export function StoppedAtSheet(): ReactElement {
  const { stopAt } = useApp().block;
  const live = useLiveBlock();
  return (
    <SheetFrame title="I stopped at…">
      <Body>
        {live?.state === 'running' ? (
          <EndTimeForm block={live} onSubmit={(endedAt) => stopAt(live.id, endedAt)} />
        ) : (
          <CloseSheet />
        )}
      </Body>
    </SheetFrame>
  );
}
