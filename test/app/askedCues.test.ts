// Unless a test says otherwise, the block is 25 minutes and was started at 10:00:00.

import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { aTask } from '../support/samples';
import { at, nextDay } from '../support/time';

async function askAt1005For(time, settings = {}) {
  const phone = await launchWithBlock(settings);
  await passTo(at('10:05:00'));
  await phone.app.cues.setTimeCue(at(time));
  return phone;
}

describe('"Cue me at"', () => {
  test('12:25 sounds after the end cue with the app killed, and nothing else does', async () => {
    const phone = await askAt1005For('12:25:00');

    await passTo(at('11:00:00'));
    phone.kill();
    await passTo(nextDay('10:00:00'));

    expect(phone.cues.firedTimes()).toEqual(['10:25:00', '12:25:00']);
  });

  test('12:25 outlasts "Cue me in 5 min", its Cancel and Stop', async () => {
    const { app, cues } = await askAt1005For('12:25:00');

    await passTo(at('10:31:00'));
    await app.cues.cueAgain();
    await app.block.cancelNextCue();
    await passTo(at('11:40:00'));
    await app.block.stop();
    await passTo(at('13:00:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '12:25:00']);
  });

  test('10:15 leaves the end cue in place', async () => {
    const { cues } = await askAt1005For('10:15:00');

    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:15:00', '10:25:00']);
  });

  test('is not moved by Stop and Undo', async () => {
    const { app, cues } = await askAt1005For('12:25:00');

    await app.block.stop();
    await passTo(at('10:05:08'));
    await app.block.undoStop();
    await idle();

    expect(cues.pendingTimes()).toEqual(['10:25:08', '12:25:00']);
  });

  test('sounds at the ceiling, and says the time', async () => {
    const { cues } = await askAt1005For('10:15:00', { cueCeiling: 3 });

    await passTo(at('10:15:00'));

    expect(cues.fireDue()).toMatchObject([
      { sound: 'clearChime', message: { title: 'It is 10:15' } },
    ]);
  });

  test('a second time replaces the first', async () => {
    const { app, cues } = await askAt1005For('12:25:00');

    await app.cues.setTimeCue(at('11:00:00'));
    await idle();

    expect(cues.pendingTimes()).toEqual(['10:25:00', '11:00:00']);
  });

  test('repeats at level 4 through a Stop, until Silence', async () => {
    const { app, cues } = await askAt1005For('10:15:00', { cueCeiling: 4 });

    await passTo(at('10:15:10'));
    await app.block.stop();
    await passTo(at('10:16:10'));
    await app.cues.silence();
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:15:00', '10:15:30', '10:16:00']);
  });

  test('silenced before the planned end leaves the end cue to come', async () => {
    const { app, cues } = await askAt1005For('10:15:00', { cueCeiling: 4 });

    await passTo(at('10:15:10'));
    await app.cues.silence();
    await passTo(at('10:25:10'));

    expect(cues.firedTimes()).toEqual(['10:15:00', '10:25:00']);
  });

  test("shares the room for repeats with the end cue's", async () => {
    const { cues } = await askAt1005For('12:25:00', { cueCeiling: 4 });
    await idle();

    expect(cues.pending().filter((cue) => cue.at >= at('12:25:00'))).toHaveLength(32);
  });

  test("takes the place of the end cue's repeat at its instant", async () => {
    const { cues } = await askAt1005For('10:26:00', { cueCeiling: 4 });

    await passTo(at('10:26:40'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:25:30', '10:26:00', '10:26:30']);
    expect(cues.fireDue()[2].message.title).toBe('It is 10:26');
  });
});

describe('a cue every 20 minutes while over', () => {
  test('runs from 10:45 to 13:25 with no answer, and then rests', async () => {
    const phone = await launchWithBlock({ regularCueMin: 20 });

    phone.kill();
    await passTo(nextDay('10:00:00'));

    expect(
      phone.cues
        .firedTimes()
        .map((time) => time.slice(0, 5))
        .join(' '),
    ).toBe('10:25 10:45 11:05 11:25 11:45 12:05 12:25 12:45 13:05 13:25');
  });

  test('goes on for three hours after the last answer', async () => {
    const { app, cues } = await launchWithBlock({ regularCueMin: 20 });

    await passTo(at('12:00:00'));
    await app.block.confirmStillWorking();
    await passTo(nextDay('10:00:00'));

    expect(cues.firedTimes().at(-1)).toBe('14:45:00');
  });

  test('says how far over the block is', async () => {
    const { cues } = await launchWithBlock({ regularCueMin: 20 });

    await passTo(at('11:45:00'));

    expect(cues.fireDue().at(-1).message.body).toMatch(/^Over by 1 h 20 min\./);
  });

  test('outlasts Silence at level 4, and sounds once each time', async () => {
    const { app, cues } = await launchWithBlock({ regularCueMin: 20, cueCeiling: 4 });

    await passTo(at('10:25:10'));
    await app.cues.silence();
    await passTo(at('11:10:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:45:00', '11:05:00']);
  });

  test('gives way to "Cue me at" the same time', async () => {
    const { cues } = await askAt1005For('10:45:00', { regularCueMin: 20 });

    await passTo(at('10:50:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:45:00']);
  });

  test('gives way to a "Cue me in 5 min" within a minute of it', async () => {
    const { app, cues } = await launchWithBlock({ regularCueMin: 20 });

    await passTo(at('10:39:10'));
    await app.cues.cueAgain();
    await passTo(at('10:50:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:44:10']);
  });

  test('that has given way does not come back when "Cue me" is tapped again', async () => {
    const { app, cues } = await launchWithBlock({ regularCueMin: 20 });
    await passTo(at('10:39:10'));
    await app.cues.cueAgain();

    await passTo(at('10:44:20'));
    await app.cues.cueAgain();
    await passTo(at('10:50:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:44:10', '10:49:20']);
  });
});

describe('the buzz before the end', () => {
  test('is one quiet buzz at 10:20, whatever the ceiling', async () => {
    const { cues } = await launchWithBlock({ earlyBuzz: true, cueCeiling: 4 });

    await passTo(at('10:24:00'));

    expect(cues.fireDue()).toMatchObject([{ at: at('10:20:00'), sound: 'buzz' }]);
  });

  test.each([
    [5, ['10:05:00']],
    [9, ['10:09:00']],
    [10, ['10:05:00', '10:10:00']],
  ])('on a plan of %i minutes, cues come at %s', async (lengthMin, times) => {
    const { app, cues } = await launch();
    await app.settings.change({ earlyBuzz: true });

    await app.block.start(aTask(), lengthMin);
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(times);
  });

  test('does not sound twice because of an Undo', async () => {
    const { app, cues } = await launchWithBlock({ earlyBuzz: true });

    await passTo(at('10:20:01'));
    await app.block.stop();
    await passTo(at('10:20:09'));
    await app.block.undoStop();
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:20:00', '10:25:08']);
  });
});

test('with cues off, the screen stays awake until "Cue me at" has sounded', async () => {
  const phone = await launch();
  phone.cues.status = 'denied';
  await phone.reopenAt(at('10:00:00'));

  await phone.app.cues.setTimeCue(at('12:25:00'));

  await passTo(at('12:24:59'));
  expect(phone.display.isKeptAwake).toBe(true);
  await passTo(at('12:25:00'));
  expect(phone.display.isKeptAwake).toBe(false);
});
