import { createDevice } from '../support/device';
import { at } from '../support/time';
import {
  changeSetting,
  enter,
  killAndReopenAt,
  leaveUntil,
  openLeeway,
  screen,
  startFirstBlock,
  tap,
  type,
  watchUntil,
} from '../support/user';

const ONLY_IN_APP = /^Cues are off.*only while Leeway is open/;

/** Opens the sheet of a 25-minute block that was started at 10:00. */
async function openSheetAt(time) {
  const device = await openLeeway();
  await startFirstBlock(25);
  await leaveUntil(device, at(time));
  await tap('Cues and length');
  return device;
}

describe('"Cue me at"', () => {
  async function setFor1225() {
    const device = await openSheetAt('10:05:00');
    await type('Time for the cue', '12:25');
    await tap('Set cue');
    await tap('Close');
    return device;
  }

  test.each([
    ['2:30', 'Today 14:30, in 4 h 25 min'],
    ['09:00', 'Tomorrow 09:00, in 22 h 55 min'],
  ])('shows what %s means before it is set', async (typed, meaning) => {
    await openSheetAt('10:05:00');

    await type('Time for the cue', typed);

    expect(screen.getByText(meaning)).toBeOnTheScreen();
  });

  test('is given to the system', async () => {
    const { cues } = await setFor1225();

    expect(cues.pendingTimes()).toEqual(['10:25:00', '12:25:00']);
  });

  test('is named on Running until it has sounded', async () => {
    const device = await setFor1225();
    await leaveUntil(device, at('12:24:59'));
    expect(screen.getByText('Cue at 12:25')).toBeOnTheScreen();

    await watchUntil(at('12:25:00'));

    expect(screen.queryByText('Cue at 12:25')).toBeNull();
  });

  test('can be cancelled on the Launchpad after the block has ended', async () => {
    const { cues } = await setFor1225();
    await tap('Stop');
    await watchUntil(at('10:05:10'));

    await tap('Cancel: Cue at 12:25');

    expect(cues.pendingTimes()).toEqual([]);
  });

  test('comes back when its Cancel is undone', async () => {
    const { cues } = await setFor1225();
    await tap('Cues and length');
    await tap('Cancel: Cue at 12:25');

    await tap('Undo');

    expect(cues.pendingTimes()).toContain('12:25:00');
  });

  test.each(['12:25', 'noon'])(
    '%s, typed and not set, keeps the sheet open and says so',
    async (typed) => {
      await openSheetAt('10:05:00');
      await type('Time for the cue', typed);

      await tap('Close');

      expect(screen.getByText(/That cue is not set yet/)).toBeOnTheScreen();
    },
  );
});

describe('a cue every 20 minutes', () => {
  test('is named on Running until it rests', async () => {
    const device = await openSheetAt('10:31:00');
    await tap('Every 20 minutes');
    await tap('Close');
    expect(screen.getByText('A cue every 20 min')).toBeOnTheScreen();

    await leaveUntil(device, at('13:25:00'));

    expect(screen.queryByText('A cue every 20 min')).toBeNull();
  });

  test('and the buzz before the end can be chosen in Settings', async () => {
    await openLeeway();
    await changeSetting('Every 20 minutes');
    await changeSetting('Buzz before the end');

    await startFirstBlock(25);

    expect(screen.getByText('A buzz at 10:20 · a cue every 20 min while over')).toBeOnTheScreen();
  });
});

describe('"Length" at 10:10', () => {
  beforeEach(() => openSheetAt('10:10:00'));

  test('changed to 50 leaves 40 minutes', async () => {
    await enter('Minutes', '50');

    expect(screen.getByText('40 min left')).toBeOnTheScreen();
  });

  test('that is chosen and not applied is pointed out at Close', async () => {
    await tap('45 minutes');

    await tap('Close');

    expect(screen.getByText(/applies once you tap Change length/)).toBeOnTheScreen();
  });

  test('is left as it was by a second Close', async () => {
    await tap('45 minutes');

    await tap('Close');
    await tap('Close');

    expect(screen.getByText('15 min left')).toBeOnTheScreen();
  });

  test('refuses 5, with the least that is possible', async () => {
    await enter('Minutes', '5');

    expect(screen.getByText(/Choose 11 minutes or more/)).toBeOnTheScreen();
  });

  test('does not hand what was typed to "Go on" when the plan passes', async () => {
    await type('Minutes', '50');

    await watchUntil(at('10:25:00'));

    expect(screen.getByLabelText('Go on')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('');
  });
});

test('"Go on" is hidden while the question shows', async () => {
  await openSheetAt('11:25:00');

  expect(screen.queryByLabelText('Go on')).toBeNull();
});

test('the door leads on to a full ring', async () => {
  const device = await openLeeway();
  await startFirstBlock(2);
  await leaveUntil(device, at('10:02:30'));
  expect(screen.getByText('That is two minutes. You can stop here.')).toBeOnTheScreen();

  await tap('Go on for…');
  await tap('25 minutes');
  await tap('Go on');

  expect(screen.getByText('Started 10:02 · planned until 10:27')).toBeOnTheScreen();
});

describe('with cues off,', () => {
  async function startWith(status) {
    const device = createDevice();
    Object.assign(device.cues, { status, promptAnswer: Promise.resolve(status) });
    await openLeeway(device);
    await startFirstBlock(25);
    return device;
  }

  test('"Cue me in 5 min" says that it sounds only in the open app', async () => {
    await leaveUntil(await startWith('denied'), at('10:31:00'));

    await tap('Cue me in 5 min');

    expect(screen.getByText(ONLY_IN_APP)).toBeOnTheScreen();
  });

  test('by Do Not Disturb, Running does not promise that they sound in the open app', async () => {
    await startWith('doNotDisturb');

    expect(screen.getByText(/^Do Not Disturb is on. Cues will not sound/)).toBeOnTheScreen();
  });

  test('Running says so after a restart, also where the system would let the app ask again', async () => {
    await killAndReopenAt(await startWith('undetermined'), at('10:07:00'));

    expect(screen.getByText(ONLY_IN_APP)).toBeOnTheScreen();
  });
});
