// The buttons on a cue's notification, whose taps the app may learn of much later.

import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { aTask } from '../support/samples';
import { at } from '../support/time';

const liveOn = ({ app }) => app.block.getState().live;

async function tapAt({ cueTaps }, time, answer, cue?) {
  await passTo(at(time));
  const written = cueTaps.tap(answer, cue);
  await idle();
  return written;
}

async function killedWithBlock(settings?) {
  const phone = await launchWithBlock(settings);
  phone.kill();
  return phone;
}

async function returnToApp({ foreground }) {
  foreground.setVisible(true);
  await idle();
}

describe('"Cue me in 5 min"', () => {
  test('is stored on arrival while the app is in the background', async () => {
    const phone = await launchWithBlock();
    phone.foreground.setVisible(false);

    await tapAt(phone, '10:31:00', 'again');

    expect(liveOn(phone).cue.at).toBe(at('10:36:00'));
  });

  test('is stored on return to an app that was not told of it', async () => {
    const phone = await launchWithBlock();
    await passTo(at('10:31:00'));
    phone.cueTaps.tapUnannounced('again');
    await passTo(at('10:34:00'));

    await returnToApp(phone);

    expect(liveOn(phone).cue.at).toBe(at('10:36:00'));
  });

  test('tapped at 10:31 with the app killed, and opened at 10:34, cues once at 10:36', async () => {
    const phone = await killedWithBlock();
    await tapAt(phone, '10:31:00', 'again');

    await phone.reopenAt(at('10:34:00'));

    expect(phone.cues.pendingTimes()).toEqual(['10:36:00']);
  });

  test('whose cue has sounded before the app is opened does not sound again', async () => {
    const phone = await killedWithBlock();
    await tapAt(phone, '10:31:00', 'again');

    await phone.reopenAt(at('10:40:00'));
    await passTo(at('11:00:00'));

    expect(phone.cues.firedTimes()).toEqual(['10:25:00', '10:36:00']);
  });

  test('seen again after its cue was cancelled in the app brings no cue back', async () => {
    const phone = await launchWithBlock();
    const written = await tapAt(phone, '10:31:00', 'again');
    await passTo(at('10:32:00'));
    await phone.app.block.cancelNextCue();

    phone.cueTaps.written.add(written);
    await phone.reopenAt(at('10:33:00'));

    expect(phone.cues.pendingTimes()).toEqual([]);
  });

  test('that is older than the last answer gives way to it', async () => {
    const phone = await launchWithBlock();
    await passTo(at('10:31:00'));
    phone.cueTaps.tapUnannounced('again');
    await passTo(at('10:33:00'));
    await phone.app.cues.cueAgain();

    await returnToApp(phone);

    expect(phone.cues.pendingTimes()).toEqual(['10:38:00']);
  });

  test('loses its cue when the block turns out to have been stopped on the watch', async () => {
    const phone = await killedWithBlock();
    await tapAt(phone, '10:31:00', 'again');
    phone.watch.deliver(phone.watch.tap('stopBlock', { block: phone.watch.snapshot.block }));

    await phone.reopenAt(at('10:34:00'));

    expect(phone.cues.pendingTimes()).toEqual([]);
  });

  test('for a block that has ended gives no cue to the block that is over now', async () => {
    const phone = await launchWithBlock();
    await passTo(at('10:26:00'));
    const [endOfFirst] = phone.cues.fireDue();
    await phone.app.block.stop();
    await passTo(at('10:27:00'));
    await phone.app.block.start(aTask(), 1);

    await tapAt(phone, '10:31:00', 'again', endOfFirst);

    expect(phone.cues.pendingTimes()).toEqual([]);
  });

  test('that storage refuses is stored at the next return, as of its own time', async () => {
    muteWarnings();
    const phone = await launchWithBlock();
    await passTo(at('10:30:00'));
    phone.storage.refuseWrites();
    await tapAt(phone, '10:31:00', 'again');
    phone.storage.acceptWrites();
    await passTo(at('10:34:00'));

    await returnToApp(phone);

    expect(liveOn(phone).cue.at).toBe(at('10:36:00'));
  });

  test.each(['{"answer":', '{"answer":"again"}'])(
    'is not held up by the unreadable tap %s',
    async (text) => {
      muteWarnings();
      const phone = await launchWithBlock();
      phone.cueTaps.written.add(text);

      await tapAt(phone, '10:31:00', 'again');

      expect(liveOn(phone).cue.at).toBe(at('10:36:00'));
      expect(phone.cueTaps.inbox()).toEqual([]);
    },
  );
});

describe('"Silence"', () => {
  test('tapped with the app killed lets the next launch schedule no repeat', async () => {
    const phone = await killedWithBlock({ cueCeiling: 4 });
    await tapAt(phone, '10:25:40', 'silence');
    const schedule = jest.spyOn(phone.cues, 'schedule');

    await phone.reopenAt(at('10:30:00'));

    expect(schedule).not.toHaveBeenCalled();
  });

  test('leaves the regular cues', async () => {
    const phone = await killedWithBlock({ cueCeiling: 4, regularCueMin: 20 });
    await tapAt(phone, '10:25:10', 'silence');

    await phone.reopenAt(at('10:30:00'));
    await passTo(at('11:00:00'));

    expect(phone.cues.firedTimes()).toEqual(['10:25:00', '10:45:00']);
  });

  test('after "Cue me in 5 min", both with the app killed, ends that cue\'s repeats', async () => {
    const phone = await killedWithBlock({ cueCeiling: 4 });
    await tapAt(phone, '10:25:10', 'again');
    await tapAt(phone, '10:30:20', 'silence');

    await phone.reopenAt(at('10:40:00'));

    expect(phone.cues.pendingTimes()).toEqual([]);
  });

  describe('on "Cue me at" 10:15', () => {
    async function silenced() {
      const phone = await launchWithBlock({ cueCeiling: 4 });
      await phone.app.cues.setTimeCue(at('10:15:00'));
      await idle();
      phone.kill();
      const written = await tapAt(phone, '10:15:10', 'silence');
      await phone.reopenAt(at('10:16:00'));
      return { phone, written };
    }

    test("ends its repeats, and not the block's", async () => {
      const { phone } = await silenced();

      await passTo(at('10:25:40'));

      expect(phone.cues.firedTimes()).toEqual(['10:15:00', '10:25:00', '10:25:30']);
    });

    test('seen again does not end the repeats of a later "Cue me at"', async () => {
      const { phone, written } = await silenced();
      await phone.app.cues.setTimeCue(at('10:20:00'));

      phone.cueTaps.written.add(written);
      await phone.reopenAt(at('10:20:10'));

      expect(phone.cues.pendingTimes()[0]).toBe('10:20:30');
    });
  });

  test('on the block\'s cue leaves the repeats of "Cue me at"', async () => {
    const phone = await launchWithBlock({ cueCeiling: 4 });
    await phone.app.cues.setTimeCue(at('10:24:15'));

    await tapAt(phone, '10:25:05', 'silence');

    expect(phone.cues.pendingTimes().slice(0, 2)).toEqual(['10:25:15', '10:25:45']);
  });
});

describe('on a countdown that finished at 10:01,', () => {
  async function killedWithCountdown() {
    const phone = await launch();
    await phone.app.countdowns.start({ name: 'Tea', lengthSec: 60, sound: 'buzz' });
    await idle();
    phone.kill();
    return phone;
  }

  test('"Again in 5 min" at 10:02 rings at 10:07, however late the app is opened', async () => {
    const phone = await killedWithCountdown();
    await tapAt(phone, '10:02:00', 'again');

    await phone.reopenAt(at('10:05:00'));

    expect(phone.app.countdowns.getState().active).toMatchObject([{ nextRingAt: at('10:07:00') }]);
    expect(phone.cues.pendingTimes()).toEqual(['10:07:00']);
  });

  test('"Again in 5 min" seen again does not undo a later one', async () => {
    const phone = await killedWithCountdown();
    const first = await tapAt(phone, '10:02:00', 'again');
    await tapAt(phone, '10:08:00', 'again');

    phone.cueTaps.written.add(first);
    await phone.reopenAt(at('10:09:00'));

    expect(phone.app.countdowns.getState().active).toMatchObject([{ nextRingAt: at('10:13:00') }]);
  });

  test('"I\'ve got it" dismisses it', async () => {
    const phone = await killedWithCountdown();
    await tapAt(phone, '10:02:00', 'dismiss');

    await phone.reopenAt(at('10:05:00'));

    expect(phone.app.countdowns.getState().active).toEqual([]);
  });
});
