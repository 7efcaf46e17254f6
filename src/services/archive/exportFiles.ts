import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface FileToSave {
  name: string;
  bytes: Bytes;
}

export interface SavedFile {
  name: string;
  share(): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Bytes>;
}

export interface PickedFolder {
  saveInNewFolder(name: string, files: FileToSave[]): SavedFile[];
}

/** The system's pickers, and the files that they lead to. */
export interface ExportFiles {
  /** Null if the user picked none. */
  pickFolder(): Promise<PickedFolder | null>;
  pickFiles(): Promise<PickedFile[]>;
  /** In lower-case hex, as `sha256sum` prints it. */
  sha256(bytes: Bytes): Promise<string>;
}

const JSON_TYPE = 'application/json';

export const phoneExportFiles: ExportFiles = {
  async pickFolder() {
    try {
      const parent = await Directory.pickDirectoryAsync();
      return { saveInNewFolder: (name, files) => saveAll(parent.createDirectory(name), files) };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
  async pickFiles() {
    // Of any type, since mail and cloud apps often relabel JSON.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, size: file.size, read: () => file.bytes() };
    });
  },
  sha256: async (bytes) =>
    hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
};

function saveAll(folder: Directory, files: FileToSave[]): SavedFile[] {
  return files.map(({ name, bytes }) => {
    const file = folder.createFile(name, JSON_TYPE);
    file.write(bytes);
    return { name, share: () => share(name, file) };
  });
}

/** The share sheet takes only files in the app's own folders. */
async function share(name: string, file: File): Promise<void> {
  const copy = new File(Paths.cache, name);
  await file.copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
}

/** The code is ERR_FILE_PICKING_CANCELLED on iOS, and ERR_PICKER_CANCELLED on Android. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');
}
