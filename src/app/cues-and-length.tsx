export { CuesAndLengthSheet as default } from '@/features/running/CuesAndLengthSheet';
