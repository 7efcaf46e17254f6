import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { aTask } from '../support/samples';
import { at } from '../support/time';

const liveBlock = (app) => app.block.getState().live;

describe('a length changed to 50 at 10:10', () => {
  async function changeTo50() {
    const phone = await launchWithBlock();
    await passTo(at('10:10:00'));
    await phone.app.block.changeLength(50);
    await passTo(at('10:50:30'));
    return phone;
  }

  test('has one cue, at 10:50', async () => {
    const { cues } = await changeTo50();

    expect(cues.firedTimes()).toEqual(['10:50:00']);
  });

  test('is the plan that History keeps', async () => {
    const { app, storage } = await changeTo50();

    await app.block.stop();
    await passTo(at('10:51:00'));

    expect(storage.rows('blocks')).toMatchObject([{ plannedSec: 3000, ending: 'finished' }]);
  });
});

test('after the planned end, the plan stands', async () => {
  const { app } = await launchWithBlock();
  await passTo(at('10:25:00'));

  await app.block.changeLength(50);

  expect(liveBlock(app).plannedSec).toBe(1500);
});

describe('"Go on" from a door at 10:02:30', () => {
  async function passDoor(settings = {}) {
    const phone = await launch();
    await phone.app.block.start(aTask(), 2);
    await phone.app.settings.change(settings);
    await passTo(at('10:02:30'));
    return phone;
  }

  test('for 25 and Stop at 10:27:30 make two rows', async () => {
    const { app, storage } = await passDoor();

    await app.block.goOn(25);
    await passTo(at('10:27:30'));
    await app.block.stop();
    await passTo(at('10:28:00'));

    expect(storage.rows('blocks')).toMatchObject([
      { ending: 'twoMinuteDoor', actualSec: 150 },
      { ending: 'finished', actualSec: 1500 },
    ]);
  });

  test('has no Runway', async () => {
    const { app } = await passDoor({ runway: true });

    await app.block.goOn(25);

    expect(liveBlock(app)).toMatchObject({ state: 'running', plannedSec: 1500 });
  });

  test("ends the first block's repeats", async () => {
    const { app, cues } = await passDoor({ cueCeiling: 4 });

    await app.block.goOn(25);
    await idle();

    expect(cues.pendingTimes()[0]).toBe('10:27:30');
  });

  test('leaves the first block running when storage refuses the second', async () => {
    muteWarnings();
    const { app, storage } = await passDoor();
    storage.sqlite.exec(`CREATE TRIGGER refuse BEFORE INSERT ON blocks WHEN NEW.plannedSec = 1500
      BEGIN SELECT RAISE(FAIL, 'refused'); END`);

    await app.block.goOn(25);

    expect(storage.rows('blocks')).toMatchObject([{ state: 'running', plannedSec: 120 }]);
  });
});

test('a block that may be forgotten does not go on', async () => {
  const { app, storage } = await launchWithBlock();
  await passTo(at('11:25:00'));

  await app.block.goOn(25);

  expect(storage.rows('blocks')).toHaveLength(1);
});
