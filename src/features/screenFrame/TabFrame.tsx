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
  /** Takes the place of the pill that leads back to a live block. */
  buttons?: ReactElement;
  children: ReactNode;
}

export function TabFrame({ title, action, buttons, children }: TabFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const hasSidebar = useIsWide();
  const live = useLiveBlock();
  const pill = isFocused && live && live.state !== 'stopping' && <BlockPill block={live} />;
  return (
    <Frame edges={['top', 'right', hasSidebar ? 'bottom' : 'left']}>
      <TitleRow title={title} action={action} />
      <FinishedCountdownRow style={underTitle} />
      {children}
      <Footer heightBelow={hasSidebar ? 0 : TAB_BAR_HEIGHT}>{buttons ?? pill}</Footer>
    </Frame>
  );
}
