import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { aSavedTimer } from '../support/samples';
import { at } from '../support/time';

const pasta = aSavedTimer({ name: 'Pasta', lengthSec: 60 });

test('of two countdowns with one name, cancelling one leaves the other to ring', async () => {
  const { app, cues } = await launch();
  await app.countdowns.start(pasta);
  await app.countdowns.start({ ...pasta, lengthSec: 180 });

  await app.countdowns.dismiss(app.countdowns.getState().active[0].id);
  await passTo(at('10:10:00'));

  expect(cues.firedTimes()).toEqual(['10:03:00']);
});

test('a countdown whose alarm the system dropped is set again at launch', async () => {
  const phone = await launch();
  await phone.app.countdowns.start(pasta);
  await idle();
  await phone.cues.cancel(phone.cues.pending()[0].id);

  await phone.reopenAt(at('10:00:30'));

  expect(phone.cues.pendingTimes()).toEqual(['10:01:00']);
});

test("one stopped on the system's alarm screen does not ring again in the app", async () => {
  const phone = await launch();
  await phone.app.countdowns.start(pasta);
  await idle();

  await phone.reopenAt(at('10:02:00'));
  await passTo(at('11:00:00'));

  expect(phone.cues.firedTimes()).toEqual(['10:01:00']);
});

test('an alarm that is ringing is not silenced by some other change', async () => {
  const { app, cues } = await launch();
  await app.countdowns.start(pasta);
  await passTo(at('10:01:05'));
  const cancel = jest.spyOn(cues, 'cancel');

  await app.settings.change({ theme: 'dark' });
  await idle();

  expect(cancel).not.toHaveBeenCalled();
});

test("fifty countdowns all get their cue, and level 4's repeats give way", async () => {
  const { app, cues } = await launchWithBlock({ cueCeiling: 4 });

  for (let count = 0; count < 50; count++)
    await app.countdowns.start({ ...pasta, lengthSec: 7200 });
  await idle();

  expect(cues.pending().filter((cue) => cue.message.title === 'Pasta')).toHaveLength(50);
  expect(cues.pending()).toHaveLength(64);
});

test('a countdown is scheduled anew once the user has allowed alarms', async () => {
  const { app, cues } = await launch();
  let allow;
  jest.spyOn(cues, 'askForAlarms').mockReturnValue(new Promise((resolve) => (allow = resolve)));
  await app.countdowns.start(pasta);
  await idle();
  const schedule = jest.spyOn(cues, 'schedule');

  allow(true);
  await idle();

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('with the app open, 66 countdowns all ring, though the system holds only 64', async () => {
  const { app, cues } = await launch();
  for (let minutes = 1; minutes <= 66; minutes++)
    await app.countdowns.start({ ...pasta, lengthSec: minutes * 60 });

  await passTo(at('12:00:00'));

  expect(cues.firedTimes()).toHaveLength(66);
});
