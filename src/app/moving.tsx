export { MovingSheet as default } from '@/features/settings/MovingSheet';
