import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { aTask } from '../support/samples';
import { at } from '../support/time';

async function stopAndUndo(app, stopTime, undoTime) {
  await passTo(at(stopTime));
  await app.block.stop();
  await passTo(at(undoTime));
  await app.block.undoStop();
}

test.each([
  [1, 'buzz'],
  [2, 'softTone'],
  [3, 'clearChime'],
])('ceiling %i is one %s at the planned end', async (level, sound) => {
  const { cues } = await launchWithBlock({ cueCeiling: level });

  await passTo(at('12:00:00'));

  expect(cues.fireDue()).toMatchObject([{ at: at('10:25:00'), level, sound }]);
});

describe('ceiling 4', () => {
  test('repeats every 30 s while there is no answer', async () => {
    const { cues } = await launchWithBlock({ cueCeiling: 4 });

    await passTo(at('10:26:10'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:25:30', '10:26:00']);
  });

  test('repeats for 20 minutes with the app gone', async () => {
    const phone = await launchWithBlock({ cueCeiling: 4 });

    phone.kill();

    expect(phone.cues.fireDue(at('12:00:00')).at(-1).at).toBe(at('10:45:00'));
  });

  test('repeats without a break or an end while the app is open', async () => {
    const { cues } = await launchWithBlock({ cueCeiling: 4 });

    await passTo(at('11:15:00'));

    expect(cues.firedTimes()).toHaveLength(101);
  });

  test('"Silence" ends the repeats, also after a restart', async () => {
    const phone = await launchWithBlock({ cueCeiling: 4 });
    await passTo(at('10:25:40'));

    await phone.app.cues.silence();
    await phone.reopenAt(at('10:25:50'));
    await passTo(at('11:00:00'));

    expect(phone.cues.firedTimes()).toEqual(['10:25:00', '10:25:30']);
    expect(phone.app.block.getState().live.state).toBe('running');
  });

  test('Undo does not bring back repeats that Stop ended', async () => {
    const { app, cues } = await launchWithBlock({ cueCeiling: 4 });

    await stopAndUndo(app, '10:25:03', '10:25:09');
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00']);
  });

  test('"Cue me" pauses the repeats until the new cue, which repeats in its turn', async () => {
    const { app, cues } = await launchWithBlock({ cueCeiling: 4 });
    await passTo(at('10:25:10'));

    await app.cues.cueAgain();
    await passTo(at('10:30:45'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:30:10', '10:30:40']);
  });
});

describe('changing the ceiling', () => {
  test('from 4 to 1 at 10:10 leaves one quiet buzz at 10:25', async () => {
    const { app, cues } = await launchWithBlock({ cueCeiling: 4 });
    await passTo(at('10:10:00'));

    await app.settings.change({ cueCeiling: 1 });
    await passTo(at('11:00:00'));

    expect(cues.fireDue()).toMatchObject([{ at: at('10:25:00'), level: 1, sound: 'buzz' }]);
  });

  test('to 4 does not start to repeat a cue that has already sounded', async () => {
    const { app, cues } = await launchWithBlock();
    await passTo(at('10:30:00'));

    await app.settings.change({ cueCeiling: 4 });
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00']);
  });

  test('to 4 after the cue has sounded schedules nothing, not even for a moment', async () => {
    const { app, cues } = await launchWithBlock();
    await passTo(at('10:30:00'));
    const schedule = jest.spyOn(cues, 'schedule');

    await app.cues.changeCeiling(4);
    await idle();

    expect(schedule).not.toHaveBeenCalled();
  });
});

test('a cue that has sounded does not sound again when the clock is set back', async () => {
  const phone = await launchWithBlock({ earlyBuzz: true, regularCueMin: 10 });
  await passTo(at('10:36:00'));
  phone.cues.fireDue();

  await phone.reopenAt(at('10:10:00'));
  await passTo(at('10:46:00'));

  expect(phone.cues.firedTimes()).toEqual(['10:20:00', '10:25:00', '10:35:00', '10:45:00']);
});

describe('Stop', () => {
  test('at 10:24:55 leaves no cue at 10:25', async () => {
    const { app, cues } = await launchWithBlock();
    await passTo(at('10:24:55'));

    await app.block.stop();
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual([]);
  });

  test('undone after 8 s moves the cue to 10:25:08', async () => {
    const { app, cues } = await launchWithBlock();

    await stopAndUndo(app, '10:10:00', '10:10:08');
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:25:08']);
  });
});

describe('"Cue me in 5 min" at 10:31', () => {
  async function askAt1031() {
    const phone = await launchWithBlock();
    await passTo(at('10:31:00'));
    await phone.app.cues.cueAgain();
    return phone;
  }

  test('can be used again and again', async () => {
    const { app, cues } = await askAt1031();

    await passTo(at('10:37:00'));
    await app.cues.cueAgain();
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00', '10:36:00', '10:42:00']);
  });

  test('is called off by Stop at 10:33', async () => {
    const { app, cues } = await askAt1031();

    await passTo(at('10:33:00'));
    await app.block.stop();
    await passTo(at('11:00:00'));

    expect(cues.firedTimes()).toEqual(['10:25:00']);
  });

  test('does not change the plan', async () => {
    const { app, storage } = await askAt1031();

    await passTo(at('10:33:00'));
    await app.block.stop();
    await passTo(at('10:34:00'));

    expect(storage.rows('blocks')).toMatchObject([
      { plannedSec: 25 * 60, actualSec: 33 * 60, ending: 'overran' },
    ]);
  });
});

describe('after a kill', () => {
  beforeEach(muteWarnings);

  test('a cue that has sounded does not sound again', async () => {
    const phone = await launchWithBlock();
    await passTo(at('10:05:00'));

    await phone.reopenAt(at('10:40:00'));
    await passTo(at('11:00:00'));

    expect(phone.cues.firedTimes()).toEqual(['10:25:00']);
  });

  test('between storing the block and scheduling its cue, exactly one cue is scheduled', async () => {
    const phone = await launch();
    jest.spyOn(phone.cues, 'schedule').mockReturnValueOnce(new Promise(() => {}));
    await phone.app.block.start(aTask(), 25);
    await idle();

    await phone.reopenAt(at('10:07:00'));

    expect(phone.cues.pendingTimes()).toEqual(['10:25:00']);
  });

  test('between Stop and cancelling its cue, the cue is cancelled at the next launch', async () => {
    const phone = await launchWithBlock();
    jest.spyOn(phone.cues, 'cancel').mockReturnValueOnce(new Promise(() => {}));
    await phone.app.block.stop();
    await idle();

    await phone.reopenAt(at('10:07:00'));

    expect(phone.cues.pendingTimes()).toEqual([]);
  });
});
