import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './context';

export interface PhotoActions {
  choose(): Promise<void>;
  remove(): Promise<void>;
}

export function createPhotoActions(
  { services, notices }: StoreContext,
  settings: SettingsStore,
): PhotoActions {
  const { photos } = services;

  async function replaceWith(bgPhotoName: string | null): Promise<void> {
    const before = settings.getState().bgPhotoName;
    const unused = (await settings.change({ bgPhotoName })) ? before : bgPhotoName;
    if (unused) photos.remove(unused);
  }

  return {
    async choose() {
      try {
        const name = await photos.pick();
        if (name) await replaceWith(name);
      } catch (error) {
        notices.explain('That photo could not be used. Try another one.', error);
      }
    },
    remove: () => replaceWith(null),
  };
}
