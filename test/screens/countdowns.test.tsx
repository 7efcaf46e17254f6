import { deviceWith } from '../support/archives';
import { aSavedTimer } from '../support/samples';
import { at } from '../support/time';
import {
  killAndReopenAt,
  leaveUntil,
  openLeeway,
  screen,
  startFirstBlock,
  tap,
  type,
  watchUntil,
} from '../support/user';

async function openSheet(savedNames = []) {
  const saved = savedNames.map((name, index) =>
    aSavedTimer({ name, lengthSec: 60, lastUsedAt: at('09:00:00') - index }),
  );
  const device = await openLeeway(await deviceWith({ savedTimers: saved }));
  await tap('Keep an eye on');
  return device;
}

async function fillIn(name, minutes) {
  await tap('New');
  await type('Name', name);
  await type('Minutes', String(minutes));
}

async function startCountdown(name, minutes) {
  await fillIn(name, minutes);
  await tap('Start countdown');
}

async function startAndKeep(name, minutes) {
  await fillIn(name, minutes);
  await tap('Keep in your timers');
  await tap('Start countdown');
}

const savedTimers = () => screen.queryAllByText(/ · \d+ min$/).map((chip) => chip.props.children);
const twelveNames = Array.from({ length: 12 }, (_, index) => `Timer ${index}`);

test('a countdown shows its remaining time', async () => {
  await openSheet();
  await startCountdown('Pasta', 9);

  await watchUntil(at('10:00:20'));

  expect(screen.getByText('8:40')).toBeOnTheScreen();
});

test('a countdown says when it ends', async () => {
  await openSheet();

  await startCountdown('Pasta', 9);

  expect(screen.getByText('Ends 10:09')).toBeOnTheScreen();
});

test('the header button names the soonest, and counts the rest', async () => {
  await openSheet();
  await startCountdown('Washing', 50);
  await startCountdown('Pasta', 9);
  await tap('Close');

  await watchUntil(at('10:03:00'));

  expect(screen.getByText('Pasta 6 min · +1')).toBeOnTheScreen();
});

describe('countdowns of 1 and 3 minutes, both finished,', () => {
  beforeEach(async () => {
    await openSheet();
    await startCountdown('Tea', 1);
    await startCountdown('Eggs', 3);
    await watchUntil(at('10:03:00'));
  });

  test('each show their own card', () => {
    expect(screen.getByText('Finished 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Finished just now')).toBeOnTheScreen();
  });

  test('leave History unchanged', async () => {
    await tap('Close');
    await tap('History');

    expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
  });

  test('are named on another screen by one row, which opens them', async () => {
    await tap('Close');
    await tap('Settings');

    await tap('Finished: Tea and 1 more');

    expect(screen.getByText('Finished 2 min ago')).toBeOnTheScreen();
  });

  test('are dismissed one by one', async () => {
    await tap("I've got it: Tea");

    expect(screen.queryByText('Tea')).toBeNull();
    expect(screen.getByText('Eggs')).toBeOnTheScreen();
  });
});

test('"Again in 5 min", twice, rings each time while the card counts from the first finish', async () => {
  const { cues } = await openSheet();
  await startCountdown('Tea', 1);

  await watchUntil(at('10:01:00'));
  await tap('Again in 5 min: Tea');
  await watchUntil(at('10:07:00'));
  await tap('Again in 5 min: Tea');
  await watchUntil(at('10:12:00'));

  expect(cues.firedTimes()).toEqual(['10:01:00', '10:06:00', '10:12:00']);
  expect(screen.getByText('Finished 11 min ago')).toBeOnTheScreen();
});

test('a phone that was off at the end and on 3 min later shows "Finished 3 min ago"', async () => {
  const device = await openSheet();
  await startCountdown('Tea', 1);

  await killAndReopenAt(device, at('10:04:00'));
  await tap('Finished: Tea');

  expect(screen.getByText('Finished 3 min ago')).toBeOnTheScreen();
});

test('a tap on an alarm launches into the sheet, also while a block is running', async () => {
  const device = await openSheet();
  await startCountdown('Tea', 1);
  await tap('Close');
  await startFirstBlock();

  await killAndReopenAt(device, at('10:04:00'), '/countdowns');

  expect(screen.getByText('Finished 3 min ago')).toBeOnTheScreen();
});

test('with permission denied, the notice shows and the countdown still runs', async () => {
  const device = await openSheet();
  Object.assign(device.cues, { status: 'undetermined', promptAnswer: Promise.resolve('denied') });
  await leaveUntil(device, at('10:00:00'));

  await startCountdown('Tea', 1);
  await watchUntil(at('10:00:10'));

  expect(screen.getByText('Cues are off in system settings')).toBeOnTheScreen();
  expect(screen.getByText('0:50')).toBeOnTheScreen();
});

describe('the form', () => {
  test.each([
    ['an empty name', '', 5, 'Give it a name, such as Pasta.'],
    [
      'a name of 61 characters',
      'a'.repeat(61),
      5,
      'There is room for 60 characters here. Shorten it a little.',
    ],
    ['a zero length', 'Tea', 0, 'Choose a length of at least one second.'],
  ])('names the cause for %s, and stays intact', async (_, name, minutes, line) => {
    await openSheet();

    await startCountdown(name, minutes);

    expect(screen.getByText(line)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  });

  test('is not closed on a countdown that was typed and never started', async () => {
    await openSheet();
    await fillIn('Tea', 3);

    await tap('Close');

    expect(screen.getByText(/has not started yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  });

  test('plays a sound without choosing it', async () => {
    const { cuePlayer } = await openSheet();
    await tap('New');

    await tap('Try Clear chime');

    expect(cuePlayer.played).toEqual(['clearChime']);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Soft tone');
  });
});

describe('saved timers', () => {
  test('start with one tap', async () => {
    const { cues } = await openSheet(['Tea']);

    await tap('Start Tea, 1 minute');

    expect(cues.pendingTimes()).toEqual(['10:01:00']);
  });

  test('show that they are running', async () => {
    await openSheet(['Tea']);

    await tap('Start Tea, 1 minute');

    expect(screen.getByLabelText('Start Tea, 1 minute')).toBeSelected();
  });

  test('keep their order while the sheet is open', async () => {
    await openSheet(['Tea', 'Eggs']);

    await tap('Start Eggs, 1 minute');

    expect(savedTimers()).toEqual(['Tea · 1 min', 'Eggs · 1 min']);
  });

  test('are listed most recently used first when it next opens', async () => {
    await openSheet(['Tea', 'Eggs']);
    await tap('Start Eggs, 1 minute');

    await tap('Close');
    await tap('Keep an eye on');

    expect(savedTimers()).toEqual(['Eggs · 1 min', 'Tea · 1 min']);
  });

  test('keep one of two that are identical', async () => {
    await openSheet();

    await startAndKeep('Tea', 3);
    await startAndKeep(' Tea ', 3);

    expect(savedTimers()).toEqual(['Tea · 3 min']);
  });

  test('can be removed', async () => {
    await openSheet(['Tea', 'Eggs']);

    await tap('Remove…');
    await tap('Remove Tea, 1 minute');

    expect(savedTimers()).toEqual(['Eggs · 1 min']);
  });

  test('refuse a 13th with the limit message, and keep what was typed', async () => {
    await openSheet(twelveNames);

    await startAndKeep('Bread', 40);

    expect(screen.getByText('You can keep 12 timers. Remove one first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bread');
  });

  test('keep a refused 13th once one is removed, without leaving the form', async () => {
    await openSheet(twelveNames);
    await startAndKeep('Bread', 40);

    await tap(/^Remove Timer 3/);
    await tap('Start countdown');

    expect(savedTimers()).toContain('Bread · 40 min');
  });

  test('let a refused 13th be started unsaved', async () => {
    await openSheet(twelveNames);
    await startAndKeep('Bread', 40);

    await tap('Start without keeping');

    expect(screen.getByText('40:00')).toBeOnTheScreen();
    expect(savedTimers()).toHaveLength(12);
  });
});
