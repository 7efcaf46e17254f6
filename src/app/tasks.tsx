export { TasksSheet as default } from '@/features/tasks/TasksSheet';
