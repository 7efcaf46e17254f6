import { createStore } from 'zustand';
import { readSettings, saveSettings } from '@/data/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Readable, StoreContext } from './store';
import { storedView } from './storedView';

export interface SettingsStore extends Readable<Settings> {
  reload(): Promise<void>;
  change(changes: Partial<Settings>): Promise<boolean>;
}

export function createSettingsStore(context: StoreContext): SettingsStore {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const { reload, change } = storedView(context, readSettings, store.setState);

  return {
    ...store,
    reload,
    change: (changes) => change((sql) => saveSettings(sql, changes, context.services.clock.now())),
  };
}
