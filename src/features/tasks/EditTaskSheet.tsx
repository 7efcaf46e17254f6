import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { TaskEditor } from './TaskEditor';

export function EditTaskSheet(): ReactElement {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: 'firstMove' }>();
  const open = useStore(useApp().tasks, (state) => state.open.find((task) => task.id === id));
  // Another device may mark the task done, or delete it, while something is being typed here.
  const [lastSeen, setLastSeen] = useState(open);
  if (open && open !== lastSeen) setLastSeen(open);

  if (!lastSeen) return <CloseSheet />;
  return (
    <SheetFrame title="Edit task">
      <TaskEditor
        task={lastSeen}
        isStillOpen={open !== undefined}
        startsOnFirstMove={focus === 'firstMove'}
      />
    </SheetFrame>
  );
}
