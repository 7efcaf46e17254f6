import { deviceWith } from '../support/archives';
import { muteWarnings } from '../support/quiet';
import { aNote, aSavedTimer, aTask } from '../support/samples';
import { at } from '../support/time';
import { openLeeway, screen, tap, type, watchUntil } from '../support/user';

let device;

beforeEach(async () => {
  device = await openLeeway(
    await deviceWith({
      tasks: ['Laundry', 'Email', 'Dishes', 'Post'].map((title, createdAt) =>
        aTask({ title, createdAt }),
      ),
      savedTimers: Array.from({ length: 12 }, (_, index) =>
        aSavedTimer({ name: `Timer ${index}` }),
      ),
      notes: [aNote({ body: 'Shopping' })],
    }),
  );
});

const listed = () =>
  screen
    .getAllByLabelText(/^Edit /)
    .map((row) => row.props.accessibilityLabel.replace('Edit ', ''));

describe('after two tasks are marked done, six seconds apart,', () => {
  beforeEach(async () => {
    await tap('Tasks');
    await tap('Mark done: Laundry');
    await watchUntil(at('10:00:06'));
    await tap('Mark done: Email');
  });

  test('one bar names the newest', () => {
    expect(screen.getByText(/^Done: /)).toHaveTextContent('Done: Email');
  });

  test('both can be undone', async () => {
    await tap('Undo');
    await tap('Undo');

    expect(listed()).toEqual(['Laundry', 'Email', 'Dishes', 'Post']);
  });

  test('the first runs out after its own ten seconds', async () => {
    await watchUntil(at('10:00:10'));

    await tap('Undo');

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });
});

test('a Stop can still be undone after something newer has been', async () => {
  await type('Minutes', '25');
  await tap('Start');
  await tap('Stop');
  await watchUntil(at('10:00:02'));
  await tap('Minimise');
  await tap('Tasks');
  await tap('Mark done: Email');

  await tap('Undo');

  expect(screen.getByText('Stopped after under a minute')).toBeOnTheScreen();
});

test('Undo after a reorder puts the task back in its place', async () => {
  await tap('Tasks');
  await tap('Mark done: Email');
  await tap('Put in front: Post');

  await tap('Undo');
  await tap('Tasks');

  expect(listed()).toEqual(['Post', 'Email', 'Laundry', 'Dishes']);
});

test('Undo of "Delete task" keeps a first move that was just typed', async () => {
  await tap(/Add a first move/);
  await type('First move', 'Find the basket');
  await tap('Delete task');

  await tap('Undo');

  expect(screen.getByText('First move: Find the basket')).toBeOnTheScreen();
});

describe('minutes after an Undo that storage refused,', () => {
  beforeEach(async () => {
    muteWarnings();
    await tap('Mark done');
    device.storage.refuseWrites();
    await tap('Undo');
    await tap('OK');
    await watchUntil(at('10:03:00'));
    device.storage.acceptWrites();
  });

  test('it is still on offer', async () => {
    await tap('Undo');

    expect(screen.getByText('Laundry')).toBeOnTheScreen();
  });

  test('it can be given up', async () => {
    await tap('Do not undo');

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  test("it does not take the place of a Stop's Undo", async () => {
    await type('Minutes', '25');
    await tap('Start');

    await tap('Stop');
    await watchUntil(at('10:03:09'));

    expect(screen.getByText(/^Stopped after/)).toBeOnTheScreen();
  });
});

test('a cancelled countdown that is brought back rings when it would have', async () => {
  await tap('Keep an eye on');
  await tap(/^Start Timer 3/);
  await tap('Cancel Timer 3');
  await watchUntil(at('10:00:05'));

  await tap('Undo');

  expect(device.cues.pendingTimes()).toEqual(['10:09:00']);
});

test('Undo makes no thirteenth saved timer', async () => {
  await tap('Keep an eye on');
  await tap('Remove…');
  await tap(/^Remove Timer 3/);
  await tap('New');
  await type('Name', 'Bread');
  await type('Minutes', '40');
  await tap('Keep in your timers');
  await tap('Start countdown');

  await tap('Undo');

  expect(screen.getByText('You can keep 12 timers. Remove one first.')).toBeOnTheScreen();
  expect(device.storage.rows('savedTimers').filter((timer) => !timer.deletedAt)).toHaveLength(12);
});

test('a note that was emptied a letter at a time and closed comes back whole', async () => {
  await tap('Notes');
  await tap('Shopping');
  for (const text of ['Shoppin', 'Sho', 'S', '', 'm', '']) await type('Text', text);
  await tap('Close');

  await tap('Undo');

  expect(screen.getByLabelText('Shopping')).toBeOnTheScreen();
});
