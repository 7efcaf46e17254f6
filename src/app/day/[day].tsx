export { DaySheet as default } from '@/features/history/DaySheet';
