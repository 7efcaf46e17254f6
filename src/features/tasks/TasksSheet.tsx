import type { ReactElement } from 'react';
import { SheetFrame } from '@/features/frame/SheetFrame';
import { OpenTasks } from './OpenTasks';

export function TasksSheet({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  return (
    <SheetFrame title="Tasks">
      <OpenTasks autoFocus={autoFocus} />
    </SheetFrame>
  );
}
