export { EditTaskSheet as default } from '@/features/tasks/EditTaskSheet';
