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
