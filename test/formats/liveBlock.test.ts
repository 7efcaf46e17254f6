// A block that is live when the app is updated carries on.

import { readFileSync } from 'node:fs';
import { createDevice } from '../support/device';
import { launch, passTo } from '../support/headless';
import { at } from '../support/time';

const OLD_CUE_ID = `block.0b0e7a52-5d0c-4b5e-8f5a-3f1f6f0c2a11.${at('10:15:00')}.0`;

/** Opens a version 5 database at 10:00, with a 25-minute block that was started at 09:50. */
async function updateWith({ state = 'running', endedAt = null, undoDeadline = null } = {}) {
  const device = createDevice();
  const { sqlite } = device.storage;
  sqlite.exec(readFileSync('test/formats/1/database.sql', 'utf8'));
  sqlite.run(
    `INSERT INTO blocks (id, taskId, taskTitle, plannedSec, state, startedAt, undoGaps, cueAt, endedAt, undoDeadline, updatedAt)
     SELECT '0b0e7a52-5d0c-4b5e-8f5a-3f1f6f0c2a11', id, title, 1500, ?, ?, '[]', ?, ?, ?, 1 FROM tasks`,
    [state, at('09:50:00'), at('10:15:00'), endedAt, undoDeadline],
  );
  sqlite.run('INSERT INTO heldCues VALUES (?)', [OLD_CUE_ID]);
  await device.cues.schedule(OLD_CUE_ID, at('10:15:00'), 2, 'softTone', {});
  return launch(device);
}

test('a running block counts on from its start', async () => {
  const { app } = await updateWith();

  expect(app.block.getState().live).toMatchObject({ state: 'running', startedAt: at('09:50:00') });
});

test('its cue sounds once', async () => {
  const { cues } = await updateWith();

  await passTo(at('11:00:00'));

  expect(cues.firedTimes()).toEqual(['10:15:00']);
});

test('a Stop from four seconds ago can still be undone', async () => {
  const { app, cues } = await updateWith({
    state: 'stopping',
    endedAt: at('09:59:56'),
    undoDeadline: at('10:00:06'),
  });

  await app.block.undoStop();
  await passTo(at('11:00:00'));

  expect(cues.firedTimes()).toEqual(['10:15:04']);
});
