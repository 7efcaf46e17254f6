import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './context';

export interface PhotoActions {
  choose(): Promise<boolean>;
  remove(): Promise<void>;
}

export function createPhotoActions(
  { services, notices }: StoreContext,
  settings: SettingsStore,
): PhotoActions {
  const { photos } = services;

  /** Deletes the copy of the photo that it replaces. */
  async function show(bgPhotoName: string): Promise<boolean> {
    const replaced = settings.getState().bgPhotoName;
    const saved = await settings.change({ bgPhotoName });
    if (saved && replaced) photos.remove(replaced);
    return saved;
  }

  async function pickAndShow(): Promise<void> {
    const name = await photos.pick();
    if (name && !(await show(name))) photos.remove(name);
  }

  return {
    choose: () => notices.attempt(pickAndShow, 'That photo could not be used. Try another one.'),
    async remove() {
      const name = settings.getState().bgPhotoName;
      if (!name || !(await settings.change({ bgPhotoName: null }))) return;
      notices.offerUndo({
        text: 'Removed: background photo',
        undo: () => show(name),
        onGivenUp: () => photos.remove(name),
      });
    },
  };
}
