import { createDevice } from '../support/device';
import { muteWarnings } from '../support/quiet';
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

test('a fresh install asks for one thing, and has no demo tasks', async () => {
  const { storage } = await openLeeway();

  expect(screen.getByLabelText("What's one thing?")).toBeOnTheScreen();
  expect(storage.rows('tasks')).toEqual([]);
});

test('a fresh install has a running block after three taps: Return, a length and Start', async () => {
  await openLeeway();

  await enter("What's one thing?", 'Write the report');
  await tap('15 minutes');
  await tap('Start');

  expect(screen.getByText('15 min left')).toBeOnTheScreen();
});

test('a fresh install says what the app is called', async () => {
  await openLeeway();

  expect(screen.getByRole('heading', { name: 'Leeway' })).toBeOnTheScreen();
});

test.each(['Sync', 'Export and import'])('a fresh install leads to %s', async (name) => {
  await openLeeway();
  await tap('Moving from another device?');

  await tap(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a title of only invisible characters makes no task', async () => {
  await openLeeway();

  await enter("What's one thing?", '\u200b\u3164');

  expect(screen.getByText('Give the task a few words.')).toBeOnTheScreen();
});

test('a length chip fills the field, and the ring says when the block would end', async () => {
  await openLeeway();
  await enter("What's one thing?", 'Write the report');

  await tap('45 minutes');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
  expect(screen.getByText('Until 10:45')).toBeOnTheScreen();
});

test('"Add a first move" opens the editor on that field', async () => {
  await openLeeway();
  await enter("What's one thing?", 'Write the report');

  await tap(/Add a first move/);

  expect(screen.getByLabelText('First move')).toHaveProp('autoFocus', true);
});

describe('after a block of 25 minutes that took 32,', () => {
  let device;

  async function stopAt(time) {
    await leaveUntil(device, at(time));
    await tap('Stop');
    await leaveUntil(device, at(time) + 10_000);
  }

  beforeEach(async () => {
    device = await openLeeway();
    await startFirstBlock(25);
    await stopAt('10:32:00');
  });

  test('one tap starts the next', async () => {
    await tap('Start');

    expect(screen.getByText('25 min left')).toBeOnTheScreen();
  });

  test('"Last time" opens that block', async () => {
    await tap('Last time: planned 25 minutes, worked 32 minutes');

    expect(screen.getByLabelText('Ended: 10:32')).toBeOnTheScreen();
  });

  test('the door does not replace the length', async () => {
    await tap('Two minutes');
    await tap('Start');

    await stopAt('10:40:00');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('25');
  });

  test('"Not now" does not replace the length', async () => {
    await changeSetting('Runway');
    await enter('Minutes', '90');

    await tap('Not now');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('25');
  });
});

describe('during a block, Now', () => {
  beforeEach(async () => {
    const device = await openLeeway();
    await startFirstBlock(25);
    await leaveUntil(device, at('10:31:02'));
    await tap('Minimise');
  });

  test('shows its ring and how far over it is', () => {
    expect(screen.getByRole('timer')).toHaveTextContent(/^31:02/);
    expect(screen.getByText('Over by 6 min')).toBeOnTheScreen();
  });

  test("shows the block's task, also when another is put in front", async () => {
    await tap('Tasks');
    await enter('New task', 'Email');

    await tap('Put in front: Email');

    expect(screen.getByText('Write the report')).toBeOnTheScreen();
    expect(screen.queryByText('Email')).toBeNull();
  });
});

test('there is no default length', async () => {
  await openLeeway();

  await enter("What's one thing?", 'Write the report');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('');
});

test('a returning user finds the length that they last started', async () => {
  const device = await openLeeway();
  await startFirstBlock(40);
  await tap('Stop');

  await killAndReopenAt(device, at('11:00:00'));

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('40');
});

test('a length that is not allowed starts nothing, and a line says what is', async () => {
  const { storage } = await openLeeway();

  await startFirstBlock(241);

  expect(screen.getByText('Choose whole minutes, from 1 to 240.')).toBeOnTheScreen();
  expect(storage.rows('blocks')).toEqual([]);
});

test('"Two minutes" stopped at 2:05 is a two-minute door in History', async () => {
  await openLeeway();
  await enter("What's one thing?", 'Write the report');
  await tap('Two minutes');
  await tap('Start');

  await watchUntil(at('10:02:05'));
  await tap('Stop');
  await watchUntil(at('10:02:15'));
  await tap('History');

  expect(screen.getByText('Two-minute door')).toBeOnTheScreen();
});

describe('with the runway on', () => {
  async function enterRunway() {
    const device = await openLeeway();
    await changeSetting('Runway');
    await enter("What's one thing?", 'Write the report');
    await tap(/Add a first move/);
    await type('First move', 'Open the file');
    await tap('Save');
    await enter('Minutes', '25');
    return device;
  }

  test('Start shows the first move and waits', async () => {
    const { cues } = await enterRunway();

    await watchUntil(at('13:00:00'));

    expect(screen.getByRole('heading', { name: 'Open the file' })).toBeOnTheScreen();
    expect(cues.firedTimes()).toEqual([]);
  });

  test('the block counts from "Ready"', async () => {
    await enterRunway();
    await watchUntil(at('10:30:00'));

    await tap('Ready');

    expect(screen.getByText('Started 10:30 · planned until 10:55')).toBeOnTheScreen();
  });

  test('it follows an edit to its task', async () => {
    await enterRunway();
    await tap('Minimise');
    await tap(/First move: Open the file/);
    await type('Task', 'Write the summary');
    await tap('Save');

    await tap('Back to the timer');

    expect(screen.getByText('Write the summary')).toBeOnTheScreen();
  });

  test.each([
    ['marked done', ['Mark done: Write the report']],
    ['deleted', ['Edit Write the report', 'Delete task']],
  ])('it goes when its task is %s', async (_, way) => {
    const { storage } = await enterRunway();

    for (const name of ['Minimise', 'Tasks', ...way]) await tap(name);

    expect(storage.rows('blocks')).toEqual([]);
  });

  test('"Not now" goes back and leaves no record', async () => {
    const { storage } = await enterRunway();

    await tap('Not now');

    expect(screen.getByLabelText('Start')).toBeOnTheScreen();
    expect(storage.rows('blocks')).toEqual([]);
  });
});

describe('when storage refuses a write', () => {
  beforeEach(muteWarnings);

  test('a calm message shows, and the typed task is kept', async () => {
    const { storage } = await openLeeway();
    storage.refuseWrites();

    await enter("What's one thing?", 'Write the report');

    expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("What's one thing?")).toHaveDisplayValue('Write the report');
  });

  test('a block that could not be stopped is shown still running', async () => {
    const { storage } = await openLeeway();
    await startFirstBlock();
    storage.refuseWrites();

    await tap('Stop');
    await watchUntil(at('10:00:20'));

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  test('the message goes once a second try is saved', async () => {
    const { storage } = await openLeeway();
    storage.refuseWrites();
    await enter("What's one thing?", 'Write the report');

    storage.acceptWrites();
    await tap('Add task');

    expect(screen.queryByText(/That could not be saved/)).toBeNull();
  });
});

test('a database from a newer app gets a message that asks for an update', async () => {
  const device = createDevice();
  device.storage.sqlite.exec('PRAGMA user_version = 999');

  await openLeeway(device);

  expect(screen.getByText('Update Leeway to carry on')).toBeOnTheScreen();
});

test.each(['/block?stop=gone', '/no-such-screen'])(
  'a launch by the dead link %s opens the Launchpad',
  async (link) => {
    await openLeeway(createDevice(), link);

    expect(screen.getByLabelText("What's one thing?")).toBeOnTheScreen();
  },
);

test('a newcomer can type at once, without tapping the field', async () => {
  await openLeeway();

  expect(screen.getByLabelText("What's one thing?")).toHaveProp('autoFocus', true);
});
