export { SectionTabs as default } from '@/features/shell/SectionTabs';
