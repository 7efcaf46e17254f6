import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { TaskEditor } from './TaskEditor';

export function EditTaskSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const task = useStore(useApp().tasks, (state) => state.open.find((open) => open.id === id));
  return (
    <SheetFrame title="Edit task">{task ? <TaskEditor task={task} /> : <CloseSheet />}</SheetFrame>
  );
}
