export { CountdownsSheet as default } from '@/features/countdowns/CountdownsSheet';
