import { randomBytes, randomUUID } from 'node:crypto';
import { openDatabase, type Work } from '@/data/database';
import { createClock } from '@/services/device/clock';
import type { Services } from '@/services/services';
import { FakeInbox, FakeWatch } from './fakes/companions';
import { FakeCueScheduler } from './fakes/cueScheduler';
import { FakeCueTaps } from './fakes/cueTaps';
import { Emitter } from './fakes/emitter';
import { FakeExportFiles, FakePhotos } from './fakes/files';
import { FakeCuePlayer, FakeDisplay, FakeForeground, FakeLockScreen } from './fakes/screen';
import { FakeSecretStore, Storage } from './fakes/storage';

/** A phone: everything that is still there after the app has been killed. */
export function createDevice({
  now = () => Date.now(),
  relay = null as Services['relay'],
  storage = new Storage(),
} = {}) {
  const cues = new FakeCueScheduler(now);
  const fakes = {
    foreground: new FakeForeground(),
    display: new FakeDisplay(),
    cuePlayer: new FakeCuePlayer(),
    cueTaps: new FakeCueTaps(cues, now),
    cueLinks: new Emitter<string>(),
    lockScreen: new FakeLockScreen(),
    secretStore: new FakeSecretStore(),
    watch: new FakeWatch(),
    addTaskShortcut: new Emitter<void>(),
    photos: new FakePhotos(),
    exportFiles: new FakeExportFiles(),
  };
  const voice = new FakeInbox();
  const openedLinks: string[] = [];
  const services: Services = {
    ...fakes,
    clock: createClock(now, fakes.foreground),
    hourCycle: () => 24,
    yieldToScreen: async () => {},
    openInBrowser: async (url) => openedLinks.push(url),
    relay,
    voiceInbox: voice.list,
    randomBytes: (length) => new Uint8Array(randomBytes(length)),
    newId: randomUUID,
    installId: randomUUID().slice(-12),
    connectToDatabase: async () => storage.connect(),
    cueScheduler: cues,
    cueConsent: cues,
  };

  /** Writes to the database before the app is opened. */
  async function seed(work: Work<unknown>) {
    await (await openDatabase(storage.connect())).write(work);
  }

  return { ...fakes, storage, cues, voice, openedLinks, services, seed };
}

export type Device = ReturnType<typeof createDevice>;
