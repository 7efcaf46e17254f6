import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { TAB_BAR_HEIGHT } from '@/components/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { BlockPill } from './BlockPill';
import { FinishedCountdownRow } from './FinishedCountdownRow';
import { Footer } from './Footer';
import { Frame } from './Frame';
import { TitleRow, underTitle } from './TitleRow';

interface TabFrameProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A tab other than Now, with a pill that leads back to a live block. */
export function TabFrame({ children, ...header }: TabFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const live = useLiveBlock();
  return (
    <BareTabFrame {...header}>
      {children}
      <TabFooter>
        {isFocused && live && live.state !== 'stopping' && <BlockPill block={live} />}
      </TabFooter>
    </BareTabFrame>
  );
}

/** For a tab that has a `TabFooter` of its own. */
export function BareTabFrame({ title, action, children }: TabFrameProps): ReactElement {
  const hasSidebar = useIsWide();
  return (
    <Frame edges={['top', 'right', hasSidebar ? 'bottom' : 'left']}>
      <TitleRow title={title} action={action} />
      <FinishedCountdownRow style={underTitle} />
      {children}
    </Frame>
  );
}

export function TabFooter({ children }: { children: ReactNode }): ReactElement {
  const hasSidebar = useIsWide();
  return <Footer heightBelow={hasSidebar ? 0 : TAB_BAR_HEIGHT}>{children}</Footer>;
}
