// A system that refuses calls, answers them slowly, or never answers.

import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { aTask } from '../support/samples';
import { at } from '../support/time';

beforeEach(muteWarnings);

/** Makes each schedule call take `ms`, one call at a time. */
function slowDown(cues, ms) {
  const { schedule } = cues;
  let lastCall = Promise.resolve();
  cues.schedule = (...cue) =>
    (lastCall = lastCall
      .then(() => new Promise((resolve) => setTimeout(resolve, ms)))
      .then(() => schedule(...cue)));
}

describe.each([
  ['refuses', () => Promise.reject(new Error('refused'))],
  ['never answers', () => new Promise(() => {})],
])('when the system %s the call for the early buzz,', (_, badAnswer) => {
  async function start() {
    const phone = await launch();
    await phone.app.settings.change({ earlyBuzz: true });
    jest.spyOn(phone.cues, 'schedule').mockImplementationOnce(badAnswer);
    await phone.app.block.start(aTask(), 25);
    await idle();
    return phone;
  }

  test('the end cue is still scheduled at once', async () => {
    const { cues } = await start();

    expect(cues.pendingTimes()).toContain('10:25:00');
  });

  test('the buzz is tried again', async () => {
    const { cues } = await start();

    await passTo(at('10:00:10'));

    expect(cues.pendingTimes()).toEqual(['10:20:00', '10:25:00']);
  });
});

describe('while the system refuses every cue,', () => {
  async function startRefused() {
    const phone = await launch();
    const refusal = jest.spyOn(phone.cues, 'schedule').mockRejectedValue(new Error('refused'));
    await phone.app.block.start(aTask(), 25);
    await passTo(at('10:01:00'));
    return { ...phone, stopRefusing: () => refusal.mockRestore() };
  }

  test('the user is told', async () => {
    const { app } = await startRefused();

    expect(app.notices.getState().message).toMatch(/Timers still run on screen/);
  });

  test('it is asked until it takes the cue', async () => {
    const { cues, stopRefusing } = await startRefused();

    stopRefusing();
    await passTo(at('10:01:05'));

    expect(cues.pendingTimes()).toEqual(['10:25:00']);
  });

  test('the message goes once it takes the cue', async () => {
    const { app, stopRefusing } = await startRefused();

    stopRefusing();
    await passTo(at('10:01:05'));

    expect(app.notices.getState().message).toBeNull();
  });
});

test('a cue that the system takes long after the block was stopped is cancelled', async () => {
  const { app, cues } = await launch();
  slowDown(cues, 60_000);
  await app.block.start(aTask(), 25);
  await idle();

  await app.block.stop();
  await passTo(at('11:00:00'));

  expect(cues.firedTimes()).toEqual([]);
});

test.each([20, 60])(
  '"Test my cue" straight after choosing level 4 sounds once, at %i ms a call',
  async (callMs) => {
    const { app, cues } = await launchWithBlock();
    slowDown(cues, callMs);

    await app.cues.changeCeiling(4);
    await idle();
    await app.cues.startSelfTest(1);
    await passTo(at('10:01:00'));

    expect(cues.fireDue()).toMatchObject([{ message: { title: 'This is your cue' } }]);
  },
);

test('a system that takes longer than the time limit for every call sounds the cue once', async () => {
  const { app, cues } = await launch();
  slowDown(cues, 3500);

  await app.block.start(aTask(), 2);
  await passTo(at('10:10:00'));

  expect(cues.firedTimes()).toEqual(['10:02:00']);
});

test('a test cue that is refused once, and so comes due before its next try, still sounds', async () => {
  const { app, cues } = await launch();
  jest.spyOn(cues, 'schedule').mockRejectedValueOnce(new Error('refused'));

  await app.cues.startSelfTest(1);
  await passTo(at('10:01:00'));

  expect(cues.fireDue()).toHaveLength(1);
});

test('a cue that sounds while a launch waits for the database is not sent again', async () => {
  const phone = await launchWithBlock();
  const { all } = phone.storage.sqlite;
  jest.spyOn(phone.storage.sqlite, 'all').mockImplementation(function (query, params) {
    const rows = all.call(this, query, params);
    return query.includes('heldCues') ? new Promise((done) => setTimeout(done, 200, rows)) : rows;
  });

  await phone.reopenAt(at('10:24:59.900'));
  await passTo(at('10:26:00'));

  expect(phone.cues.firedTimes()).toEqual(['10:25:00']);
});

test('a lock screen call that is never answered does not hold up the next', async () => {
  const { app, lockScreen } = await launchWithBlock();
  jest.spyOn(lockScreen, 'show').mockReturnValueOnce(new Promise(() => {}));
  await app.settings.change({ showSeconds: false });
  await idle();

  await app.block.stop();
  await passTo(at('10:00:05'));

  expect(lockScreen.shown).toBeNull();
});
