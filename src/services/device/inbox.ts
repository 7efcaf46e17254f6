import { Directory, File, Paths } from 'expo-file-system';

export interface Arrival {
  /** A UUID. */
  id: string;
  text: string;
  /** To be called once what it says is stored, and no sooner. */
  remove(): void;
}

/** What native code took in, perhaps while the app was not running. Oldest first. */
export type Inbox = () => Arrival[];

const FILE_NAME = /^\d+_(?<id>[0-9a-f-]{36})\.txt$/i;

/** Reads the files that native code names `<milliseconds>_<uuid>.txt`, in a folder of Documents. */
export function folderInbox(folderName: string): Inbox {
  return () => {
    const folder = new Directory(Paths.document, folderName);
    const names = folder.exists ? folder.list().map((entry) => entry.name) : [];
    return names.sort().flatMap((name) => {
      const id = FILE_NAME.exec(name)?.groups?.id;
      const file = new File(folder, name);
      return id
        ? [
            {
              id: id.toLowerCase(),
              text: file.textSync(),
              remove: () => file.exists && file.delete(),
            },
          ]
        : [];
    });
  };
}
