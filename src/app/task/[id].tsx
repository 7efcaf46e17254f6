export { TaskSheet as default } from '@/features/tasks/TaskSheet';
