import { createStore } from 'zustand';
import { readSettings, saveSettings } from '@/data/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Readable, StoreContext } from './store';

export interface SettingsStore extends Readable<Settings> {
  reload(): Promise<void>;
  change(changes: Partial<Settings>): Promise<boolean>;
}

export function createSettingsStore({ services, db, save }: StoreContext): SettingsStore {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  return {
    ...store,
    reload: async () => store.setState(await db.read(readSettings)),
    change: (changes) =>
      save(async (sql) => {
        await saveSettings(sql, changes, services.clock.now());
        return readSettings(sql);
      }, store.setState),
  };
}
