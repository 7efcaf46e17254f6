import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { logError } from '@/logger/logError';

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

// Folders of the cache. expo-document-picker makes the second.
const SHARED_COPIES = 'SharedExports';
const PICKED_COPIES = 'DocumentPicker';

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

/**
 * Copies of shared and picked files may hold text that has since been deleted. Call it at launch,
 * since another app may still be reading a shared file when the share sheet closes.
 */
export function deleteCachedExports(): void {
  try {
    for (const name of [SHARED_COPIES, PICKED_COPIES]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  } catch (error) {
    logError('The cached exports were not deleted.', error);
  }
}

function saveAll(folder: Directory, files: FileToSave[]): SavedFile[] {
  return files.map(({ name, bytes }) => {
    const file = folder.createFile(name, JSON_TYPE);
    file.write(bytes);
    return { name, share: () => share(name, file) };
  });
}

/** The share sheet takes only files in the app's own folders. */
async function share(name: string, file: File): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED_COPIES);
  folder.create({ idempotent: true });
  const copy = new File(folder, name);
  await file.copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
}

/** The code is ERR_FILE_PICKING_CANCELLED on iOS, and ERR_PICKER_CANCELLED on Android. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');
}
