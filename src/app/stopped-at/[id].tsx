export { StoppedAtSheet as default } from '@/features/running/StoppedAtSheet';
