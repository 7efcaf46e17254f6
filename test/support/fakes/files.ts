import { createHash } from 'node:crypto';
import type { ExportFiles, FileToSave } from '@/services/archive/exportFiles';
import type { Photos } from '@/services/device/photos';

export class FakeExportFiles implements ExportFiles {
  picksFolder = true;
  /** What the user will pick to import. */
  toPick: FileToSave[] = [];
  saved: FileToSave[] = [];
  shared: string[] = [];

  pickFolder = async () => {
    if (!this.picksFolder) return null;
    return {
      saveInNewFolder: (_name: string, files: FileToSave[]) => {
        this.saved = files;
        return files.map(({ name }) => ({ name, share: async () => void this.shared.push(name) }));
      },
    };
  };

  pickFiles = async () =>
    this.toPick.map(({ name, bytes }) => ({ name, size: bytes.length, read: async () => bytes }));

  sha256 = async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
}

export class FakePhotos implements Photos {
  /** What the user will pick. */
  toPick: string | null = null;
  kept = new Set<string>();

  pick = async () => {
    if (this.toPick) this.kept.add(this.toPick);
    return this.toPick;
  };

  uriOf = (name: string) => `file:///photos/${name}`;
  remove = (name: string) => void this.kept.delete(name);
}
