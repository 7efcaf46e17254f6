export { NoteSheet as default } from '@/features/notes/NoteSheet';
