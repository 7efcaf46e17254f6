export { HelpSheet as default } from '@/features/pages/HelpSheet';
