export { ExportImportSheet as default } from '@/features/exportImport/ExportImportSheet';
