export { ArchiveSheet as default } from '@/features/archive/ArchiveSheet';
