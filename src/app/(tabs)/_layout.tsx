export { SectionTabs as default } from '@/features/navigation/SectionTabs';
