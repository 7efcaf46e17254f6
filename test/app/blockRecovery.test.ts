import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { aTask } from '../support/samples';
import { at, nextDay } from '../support/time';

const stopTokenOn = (lockScreen) => new URL(lockScreen.shown.stopUrl).searchParams.get('stop');

test('Start tapped twice quickly makes one block', async () => {
  const { app, storage } = await launch();

  await Promise.all([app.block.start(aTask(), 25), app.block.start(aTask(), 25)]);

  expect(storage.rows('blocks')).toHaveLength(1);
  expect(app.notices.getState().message).toBeNull();
});

test('Stop tapped twice makes one outcome, at the first tap', async () => {
  const { app, storage } = await launchWithBlock();

  await passTo(at('10:10:00'));
  await app.block.stop();
  await passTo(at('10:10:01'));
  await app.block.stop();
  await passTo(at('10:10:10'));

  expect(storage.rows('blocks')).toMatchObject([{ state: 'ended', actualSec: 600 }]);
});

test('Undo tapped 11 s after Stop, in an app that was suspended, leaves the block ended', async () => {
  const { app, storage } = await launchWithBlock();
  await app.block.stop();

  jest.setSystemTime(at('10:00:11'));
  await app.block.undoStop();
  await idle();

  expect(storage.rows('blocks')).toMatchObject([{ state: 'ended' }]);
});

test('killed while stopping and opened next day, the block ended at the moment of the tap', async () => {
  const phone = await launchWithBlock();
  await passTo(at('10:10:00'));
  await phone.app.block.stop();

  await phone.reopenAt(nextDay('08:00:00'));

  expect(phone.storage.rows('blocks')).toMatchObject([
    { state: 'ended', endedAt: at('10:10:00'), actualSec: 600 },
  ]);
});

test('the app never ends a block by itself', async () => {
  const phone = await launchWithBlock();

  await phone.reopenAt(at('10:00:00', 31));

  expect(phone.app.block.getState().live.state).toBe('running');
});

test('an outcome that storage refused is written once storage accepts it', async () => {
  muteWarnings();
  const { app, storage } = await launchWithBlock();
  await passTo(at('10:10:00'));
  await app.block.stop();

  storage.refuseWrites();
  await passTo(at('10:10:15'));
  storage.acceptWrites();
  await passTo(at('10:10:20'));

  expect(storage.rows('blocks')).toMatchObject([{ state: 'ended', actualSec: 600 }]);
});

describe('the lock screen', () => {
  test('is given all it needs to count unaided', async () => {
    const { lockScreen } = await launchWithBlock();

    expect(lockScreen.shown).toMatchObject({
      title: 'Write the report',
      countsFrom: at('10:00:00'),
      emptyAt: at('10:25:00'),
    });
  });

  test('is cleared by Stop', async () => {
    const { app, lockScreen } = await launchWithBlock();

    await app.block.stop();
    await idle();

    expect(lockScreen.shown).toBeNull();
  });

  test('leaves out the time between Stop and Undo', async () => {
    const { app, lockScreen } = await launchWithBlock();
    await app.block.stop();
    await passTo(at('10:00:08'));

    await app.block.undoStop();
    await idle();

    expect(lockScreen.shown).toMatchObject({ countsFrom: at('10:00:08'), emptyAt: at('10:25:08') });
  });

  test('has a Stop that leaves a later block untouched', async () => {
    const { app, lockScreen } = await launchWithBlock();
    const token = stopTokenOn(lockScreen);
    await app.block.stop();
    await passTo(at('10:01:00'));
    await app.block.start(aTask(), 25);

    await app.block.stopFromLockScreen(token);

    expect(app.block.getState().live.state).toBe('running');
  });

  test('has a Stop that, once undone, does nothing when the system delivers it again', async () => {
    const { app, lockScreen } = await launchWithBlock();
    const token = stopTokenOn(lockScreen);
    await app.block.stopFromLockScreen(token);
    await app.block.undoStop();

    await app.block.stopFromLockScreen(token);

    expect(app.block.getState().live).toMatchObject({
      state: 'running',
      undoGaps: [expect.anything()],
    });
  });
});

describe('the screen', () => {
  test('stays awake until "Are you still working?" appears', async () => {
    const { display } = await launchWithBlock();

    await passTo(at('11:24:59'));
    expect(display.isKeptAwake).toBe(true);
    await passTo(at('11:25:00'));
    expect(display.isKeptAwake).toBe(false);
  });

  test('stays awake again after "Yes"', async () => {
    const { app, display } = await launchWithBlock();
    await passTo(at('12:00:00'));

    await app.block.confirmStillWorking();
    await idle();

    expect(display.isKeptAwake).toBe(true);
  });

  test('may sleep once the block is stopped', async () => {
    const { app, display } = await launchWithBlock();

    await app.block.stop();
    await idle();

    expect(display.isKeptAwake).toBe(false);
  });
});

test('a screen reader hears of the planned end once', async () => {
  const phone = await launchWithBlock();

  await passTo(at('10:31:00'));
  await phone.app.cues.cueAgain();
  phone.foreground.setVisible(true);
  await phone.reopenAt(at('10:40:00'));

  expect(phone.display.announced).toEqual([
    'You have reached the planned end. Stop or carry on, as you like.',
  ]);
});

test.each([
  ['full', (storage) => storage.refuseNextCommit(), /no free space/],
  ['read-only', (storage) => storage.refuseWrites(), /cannot be written/],
])('a save that is refused by %s storage names that cause', async (_, refuse, cause) => {
  muteWarnings();
  const { app, storage } = await launch();
  refuse(storage);

  await app.block.start(aTask(), 25);

  expect(app.notices.getState().message).toMatch(cause);
});
