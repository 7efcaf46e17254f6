import type { ReactElement } from 'react';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { OpenTasks } from './OpenTasks';

export function TaskListSheet({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  return (
    <SheetFrame title="Tasks">
      <OpenTasks autoFocus={autoFocus} />
    </SheetFrame>
  );
}
