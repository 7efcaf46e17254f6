import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A photo is known by its name, because the path of an iOS app's folder changes with updates. */
export interface Photos {
  /** Copies a photo of the user's choice into the app. Null if they chose none. */
  pick(): Promise<string | null>;
  uriOf(name: string): string;
  remove(name: string): void;
}

export const phonePhotos: Photos = {
  async pick() {
    // The system's picker hands over one photo, and so needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.8 });
    if (!assets?.[0]) return null;
    const picked = new File(assets[0].uri);
    await picked.copy(new File(Paths.document, picked.name));
    return picked.name;
  },
  uriOf: (name) => new File(Paths.document, name).uri,
  remove(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },
};
