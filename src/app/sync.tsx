export { SyncSheet as default } from '@/features/sync/SyncSheet';
