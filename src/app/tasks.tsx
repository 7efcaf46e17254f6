export { TaskListSheet as default } from '@/features/tasks/TaskListSheet';
