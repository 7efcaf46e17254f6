import { openDatabase } from '@/data/database';
import type { Services } from '@/services/services';
import { unsubscribeAll } from '@/services/device/subscription';
import type { StoreContext } from './stores/context';
import { createNoticeStore } from './stores/noticeStore';
import { createSave } from './stores/save';
import { createStores, reloadStores, type Stores } from './stores/allStores';
import { startCueTaps } from './upkeep/cueTaps';
import { createUpkeep } from './upkeep/upkeep';
import { startVoiceEntry } from './upkeep/voiceEntry';
import { startWatchCompanion } from './upkeep/watchCompanion';

/** The whole app but for its screens. */
export interface App extends Stores {
  services: Services;
  close(): void;
}

export async function openApp(services: Services): Promise<App> {
  const db = await openDatabase(await services.connectToDatabase());
  const notices = createNoticeStore(services.clock);
  const context: StoreContext = {
    services,
    db,
    notices,
    save: createSave(db, notices),
    stamp: () => ({ installId: services.installId, now: services.clock.now() }),
    reloadStores: () => reloadStores(stores),
    runUpkeep: () => upkeep.run(),
  };
  const stores = createStores(context);
  const upkeep = createUpkeep(context, stores);

  await reloadStores(stores);
  await stores.consent.refresh();
  if (stores.block.getState().live?.state === 'stopping') await stores.block.endIfUndoExpired();

  // Taps made while the app was away go first, so that no cue that they ended is scheduled anew.
  const close = unsubscribeAll([
    ...(services.watch ? [await startWatchCompanion(context, stores, services.watch)] : []),
    await startCueTaps(context),
    await startVoiceEntry(context, stores),
    upkeep.start(),
    await stores.sync.start(),
    stores.join.reset,
    () => notices.getState().offers.forEach(notices.giveUpOffer),
  ]);
  return { ...stores, services, close };
}
