import type { ReactElement } from 'react';
import { TaskListSheet } from '@/features/tasks/TaskListSheet';

export default function AddTaskRoute(): ReactElement {
  return <TaskListSheet autoFocus />;
}
