export { OutcomeSheet as default } from '@/features/history/OutcomeSheet';
