import { createStore } from 'zustand';
import { readSettings, saveSettings } from '@/data/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import { bindToDatabase } from './bindToDatabase';

export interface SettingsStore extends Readable<Settings> {
  reload(): Promise<void>;
  change(changes: Partial<Settings>): Promise<boolean>;
}

export function createSettingsStore(context: StoreContext): SettingsStore {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const { reload, change } = bindToDatabase(context, readSettings, (settings) => {
    store.setState(settings);
    context.runUpkeep();
  });

  return {
    ...store,
    reload,
    change: (changes) => change((sql) => saveSettings(sql, changes, context.services.clock.now())),
  };
}
