import { format } from 'date-fns/format';
import { createStore } from 'zustand';
import type { SavedFile } from '@/services/archive/exportFiles';
import { exportArchive } from '@/services/archive/exportArchive';
import { importArchive, type ImportResult } from '@/services/archive/importArchive';
import type { StoreContext } from './context';
import type { Readable } from './readable';

type Transfer =
  | { stage: 'idle' }
  | { stage: 'working'; step: string; share: number }
  | { stage: 'exported'; folderName: string; files: SavedFile[] }
  | { stage: 'imported'; result: ImportResult };

export interface TransferStore extends Readable<{ transfer: Transfer }> {
  exportToFolder(): Promise<void>;
  importFromFiles(): Promise<void>;
}

export function createTransferStore({
  services,
  db,
  notices,
  reloadStores,
}: StoreContext): TransferStore {
  const { exportFiles, clock, yieldToScreen } = services;
  const store = createStore<{ transfer: Transfer }>(() => ({ transfer: { stage: 'idle' } }));

  function report(step: string, share: number): Promise<void> {
    store.setState({ transfer: { stage: 'working', step, share } });
    return yieldToScreen();
  }

  async function run(work: () => Promise<Transfer>, ifRefused: string): Promise<void> {
    if (store.getState().transfer.stage === 'working') return;
    await report('Getting ready', 0);
    const isDone = await notices.attempt(
      async () => store.setState({ transfer: await work() }),
      ifRefused,
    );
    if (!isDone) store.setState({ transfer: { stage: 'idle' } });
  }

  async function exportToFolder(): Promise<Transfer> {
    const folder = await exportFiles.pickFolder();
    if (!folder) return { stage: 'idle' };
    const folderName = `Leeway ${format(clock.now(), 'yyyy-MM-dd HH-mm-ss')}`;
    const files = folder.saveInNewFolder(folderName, await exportArchive(db, services, report));
    return { stage: 'exported', folderName, files };
  }

  async function importFromFiles(): Promise<Transfer> {
    const picked = await exportFiles.pickFiles();
    if (picked.length === 0) return { stage: 'idle' };
    const result = await importArchive(picked, db, services, report);
    await reloadStores();
    return { stage: 'imported', result };
  }

  return {
    ...store,
    exportToFolder: () =>
      run(exportToFolder, 'The export could not be written there. Try another folder.'),
    importFromFiles: () =>
      run(importFromFiles, 'Those files could not be opened. Try picking them again.'),
  };
}
