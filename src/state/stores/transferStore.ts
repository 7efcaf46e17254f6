import { format } from 'date-fns/format';
import { createStore } from 'zustand';
import type { SavedFile } from '@/services/archive/exportFiles';
import { exportArchive, type FileRemark } from '@/services/archive/exportArchive';
import { importArchive, type ImportResult } from '@/services/archive/importArchive';
import type { StoreContext } from './context';
import type { Readable } from './readable';

type Transfer =
  | { stage: 'idle' }
  | { stage: 'working'; step: string; share: number }
  | { stage: 'exported'; folderName: string; files: SavedFile[]; remarks: FileRemark[] }
  | { stage: 'imported'; result: ImportResult };

export interface TransferStore extends Readable<{ transfer: Transfer }> {
  exportToFolder(): Promise<void>;
  importFromFiles(): Promise<void>;
  /** Forgets the report of a finished export or import. */
  clearReport(): void;
}

export function createTransferStore({
  services,
  db,
  notices,
  stamp,
  reloadStores,
}: StoreContext): TransferStore {
  const { exportFiles, clock, yieldToScreen } = services;
  const store = createStore<{ transfer: Transfer }>(() => ({ transfer: { stage: 'idle' } }));

  function report(step: string, share: number): Promise<void> {
    const { transfer } = store.getState();
    // Redrawing the bar costs as much as a slice of the work, so it moves a fiftieth at a time.
    const isShown =
      transfer.stage === 'working' &&
      transfer.step === step &&
      Math.abs(share - transfer.share) < 0.02;
    if (!isShown) store.setState({ transfer: { stage: 'working', step, share } });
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
    const { files, remarks } = await exportArchive({
      db,
      sha256: exportFiles.sha256,
      now: clock.now(),
      report,
    });
    await report('Saving the files', 1);
    return {
      stage: 'exported',
      folderName,
      files: folder.saveInNewFolder(folderName, files),
      remarks,
    };
  }

  async function importFromFiles(): Promise<Transfer> {
    const picked = await exportFiles.pickFiles();
    if (picked.length === 0) return { stage: 'idle' };
    const result = await importArchive(picked, exportFiles.sha256, { db, clock, stamp, report });
    await reloadStores();
    return { stage: 'imported', result };
  }

  return {
    ...store,
    clearReport() {
      if (store.getState().transfer.stage !== 'working')
        store.setState({ transfer: { stage: 'idle' } });
    },
    exportToFolder: () =>
      run(exportToFolder, 'The export could not be written there. Try another folder.'),
    importFromFiles: () =>
      run(importFromFiles, 'Those files could not be opened. Try picking them again.'),
  };
}
