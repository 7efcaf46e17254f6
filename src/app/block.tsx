export { BlockScreen as default } from '@/features/running/BlockScreen';
