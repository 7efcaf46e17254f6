import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FinishedCountdownRow } from './FinishedCountdownRow';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { BlockPill } from './BlockPill';
import { Frame } from './Frame';
import { TitleRow, underTitle } from './TitleRow';

interface TabFrameProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function TabFrame({ title, action, children }: TabFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const live = useLiveBlock();
  return (
    <Frame edges={['top', 'left', 'right']}>
      <TitleRow title={title} action={action} />
      <FinishedCountdownRow style={underTitle} />
      {children}
      {isFocused && live && live.state !== 'stopping' && <BlockPill block={live} />}
    </Frame>
  );
}
