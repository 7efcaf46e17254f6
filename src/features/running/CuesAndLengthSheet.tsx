import type { ReactElement } from 'react';
import { CuesOffNotice } from '@/features/cues/CuesOffNotice';
import { RegularCueChoice } from '@/features/cues/RegularCueChoice';
import { TimeCueForm } from '@/features/cues/TimeCueForm';
import { Body } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { LengthOrGoOn } from './LengthOrGoOn';

/** The door's "Go on for…" opens it with the length first. */
export function CuesAndLengthSheet({ isLengthFirst }: { isLengthFirst?: boolean }): ReactElement {
  const live = useLiveBlock();
  if (live?.state !== 'running') return <CloseSheet />;
  return (
    <SheetFrame title="Cues and length">
      <Body>
        {isLengthFirst && <LengthOrGoOn block={live} />}
        <CuesOffNotice isCueSet />
        <TimeCueForm />
        <RegularCueChoice detail="Kept for later blocks too." />
        {!isLengthFirst && <LengthOrGoOn block={live} />}
      </Body>
    </SheetFrame>
  );
}
