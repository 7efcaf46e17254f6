export { HelpSheet as default } from '@/features/about/HelpSheet';
