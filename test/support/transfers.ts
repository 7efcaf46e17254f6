import { createHash } from 'node:crypto';
import type { FileToSave } from '@/services/archive/exportFiles';
import { openApp } from '@/state/app';
import { deviceWith, type Archive } from './archives';

export const textOf = (file: FileToSave) => Buffer.from(file.bytes).toString();

export const fileNamed = (files: FileToSave[], name: string) =>
  files.find((file) => file.name === name);

/** The files that an app with this archive exports. */
export async function exportOf(archive: Archive) {
  const device = await deviceWith(archive);
  const app = await openApp(device.services);
  await app.transfers.exportToFolder();
  app.close();
  return device.exportFiles.saved;
}

export function withEdit(files: FileToSave[], name: string, edit: (text: string) => string) {
  return files.map((file) =>
    file.name === name ? { name, bytes: Buffer.from(edit(textOf(file))) } : file,
  );
}

/** As `withEdit`, with the manifest brought up to date, as another program writing the format would. */
export function withListedEdit(files: FileToSave[], name: string, edit: (text: string) => string) {
  const edited = withEdit(files, name, edit);
  const checksum = (among) =>
    createHash('sha256').update(fileNamed(among, name).bytes).digest('hex');
  return withEdit(edited, 'manifest.json', (text) =>
    text.replace(checksum(files), checksum(edited)),
  );
}

export async function importInto({ app, exportFiles }, files: FileToSave[]) {
  exportFiles.toPick = files;
  await app.transfers.importFromFiles();
  return app.transfers.getState().transfer.result;
}
