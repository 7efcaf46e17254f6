import { hex } from '@scure/base';
import type { ExportFiles, FileToSave } from '@/services/archive/exportFiles';
import type { Photos } from '@/services/device/photos';

function askForFiles(options: Pick<HTMLInputElement, 'accept' | 'multiple'>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function download({ name, bytes }: FileToSave): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}

/** There is no folder to pick here. Share downloads the file. */
export const previewExportFiles: ExportFiles = {
  pickFolder: () =>
    Promise.resolve({
      saveInNewFolder: (_name, files) =>
        files.map((file) => ({ name: file.name, share: () => download(file) })),
    }),
  async pickFiles() {
    const files = await askForFiles({ accept: '', multiple: true });
    return files.map((file) => ({
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
  sha256: async (bytes) => hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),
};

/** Keeps the photo in local storage, made small enough to fit there. */
export const previewPhotos: Photos = {
  async pick() {
    const [file] = await askForFiles({ accept: 'image/*', multiple: false });
    if (!file) return null;
    const bitmap = await createImageBitmap(file, { resizeWidth: 1000 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: bitmap.width,
      height: bitmap.height,
    });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    const name = `preview.photo.${crypto.randomUUID()}`;
    localStorage.setItem(name, canvas.toDataURL('image/jpeg'));
    return name;
  },
  uriOf: (name) => localStorage.getItem(name) ?? '',
  remove: (name) => localStorage.removeItem(name),
};
