import { createContext, type ReactElement, type ReactNode } from 'react';
import { PINNED_TEXT_SCALE } from './theme';

export const MaxTextScaleContext = createContext<number | undefined>(undefined);

/** For a part of the screen that does not scroll: large text inside it grows only so far. */
export function PinnedText({ children }: { children: ReactNode }): ReactElement {
  return <MaxTextScaleContext value={PINNED_TEXT_SCALE}>{children}</MaxTextScaleContext>;
}
