// Each folder here holds one small archive as a release stored it. Add a folder when a format
// changes, and never edit one: what users have stored must open in every later release.

import { readdirSync, readFileSync } from 'node:fs';
import { createDevice } from '../support/device';
import { launch } from '../support/headless';
import { importInto } from '../support/transfers';

const FOLDERS = ['test/formats/1', 'test/formats/2'];

const ARCHIVE = {
  tasks: [{ title: 'Café accounts 🌱', firstMove: 'Open the folder' }],
  history: [
    { plannedSec: 1500, actualSec: 1980, ending: 'overran', undoGaps: [{ lengthMs: 8000 }] },
  ],
  savedTimers: [{ name: 'Pasta', lengthSec: 540, sound: 'softTone' }],
  notes: [{ body: 'See https://example.org' }],
  ringAgainMin: 10,
};

async function shownBy({ app }) {
  await Promise.all([app.history.loadMore(), app.notes.loadMore()]);
  return {
    tasks: app.tasks.getState().open,
    history: app.history.getState().items,
    savedTimers: app.savedTimers.getState().saved,
    notes: app.notes.getState().items,
    ringAgainMin: app.settings.getState().ringAgainMin,
  };
}

describe.each(FOLDERS)('%s', (folder) => {
  test('its database opens whole', async () => {
    const device = createDevice();
    device.storage.sqlite.exec(readFileSync(`${folder}/database.sql`, 'utf8'));

    expect(await shownBy(await launch(device))).toMatchObject(ARCHIVE);
  });

  test('its export imports whole', async () => {
    const phone = await launch();
    const files = readdirSync(`${folder}/export`).map((name) => ({
      name,
      bytes: readFileSync(`${folder}/export/${name}`),
    }));

    await importInto(phone, files);

    expect(await shownBy(phone)).toMatchObject(ARCHIVE);
  });

  test('its sync records, sealed with a secret of zeros, arrive whole', async () => {
    const records = JSON.parse(readFileSync(`${folder}/sync-records.json`, 'utf8'));
    const relay = { pull: async () => ({ records, cursor: 'last', hasMore: false }) };
    const phone = await launch(createDevice({ relay }));

    await phone.app.sync.join(new Uint8Array(16));
    await phone.app.sync.syncNow();

    expect(await shownBy(phone)).toMatchObject(ARCHIVE);
  });
});
