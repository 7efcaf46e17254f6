import type { ReactElement } from 'react';
import { TasksSheet } from '@/features/tasks/TasksSheet';

export default function AddTaskRoute(): ReactElement {
  return <TasksSheet autoFocus />;
}
