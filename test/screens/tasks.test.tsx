import { fireEvent } from '@testing-library/react-native';
import { deviceWith } from '../support/archives';
import { aTask } from '../support/samples';
import { at } from '../support/time';
import {
  enter,
  actAndSettle,
  killAndReopenAt,
  openLeeway,
  screen,
  tap,
  type,
  watchUntil,
} from '../support/user';

async function openWithTasks(titles = ['Laundry', 'Email', 'Dishes']) {
  return openLeeway(
    await deviceWith({ tasks: titles.map((title, createdAt) => aTask({ title, createdAt })) }),
  );
}

async function openTasks(titles?) {
  const device = await openWithTasks(titles);
  await tap('Tasks');
  return device;
}

const listed = () =>
  screen
    .getAllByLabelText(/^Edit /)
    .map((row) => row.props.accessibilityLabel.replace('Edit ', ''));

test('the Launchpad shows only the first open task', async () => {
  await openWithTasks();

  expect(screen.getByText('Laundry')).toBeOnTheScreen();
  expect(screen.queryByText('Email')).toBeNull();
});

test('"Mark done" brings the next task forward', async () => {
  await openWithTasks();

  await tap('Mark done');

  expect(screen.getByText('Email')).toBeOnTheScreen();
});

test('the offer to undo goes away by itself', async () => {
  await openWithTasks();
  await tap('Mark done');

  await watchUntil(at('10:00:09'));
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
  await watchUntil(at('10:00:10'));
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('a new task goes at the end', async () => {
  await openTasks();

  await enter('New task', 'Shopping');

  expect(listed()).toEqual(['Laundry', 'Email', 'Dishes', 'Shopping']);
});

test('a new task beyond the rows that are shown is named under the field', async () => {
  await openTasks(Array.from({ length: 30 }, (_, index) => `Task ${index}`));

  await enter('New task', 'Shopping');

  expect(screen.getByText('Added at the end: Shopping')).toBeOnTheScreen();
});

test('"Put in front" closes the sheet', async () => {
  await openTasks();

  await tap('Put in front: Dishes');

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

test('a done task can be put back, at the end', async () => {
  await openTasks();
  await tap('Mark done: Laundry');
  await tap('Done tasks');

  await tap('Put back: Laundry');

  expect(listed()).toEqual(['Email', 'Dishes', 'Laundry']);
});

test('done tasks can be reached when no task is open', async () => {
  await openWithTasks(['Laundry']);
  await tap('Mark done');

  await tap('Tasks');
  await tap('Done tasks');

  expect(screen.getByLabelText('Put back: Laundry')).toBeOnTheScreen();
});

test('a half-typed task is still there after closing the sheet', async () => {
  await openTasks();
  await type('New task', 'Shopp');

  await tap('Close');
  await tap('Tasks');

  expect(screen.getByLabelText('New task')).toHaveDisplayValue('Shopp');
});

test('"Put in front" makes a task the current one, also after a restart', async () => {
  const device = await openTasks();

  await tap('Put in front: Dishes');
  await killAndReopenAt(device, at('11:00:00'));

  expect(screen.getByText('Dishes')).toBeOnTheScreen();
});

test('a screen reader can move a task without dragging', async () => {
  await openTasks();

  await actAndSettle(() =>
    fireEvent(screen.getByLabelText('Edit Laundry'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );

  expect(listed()).toEqual(['Email', 'Laundry', 'Dishes']);
});

test('a long list is shown thirty at a time', async () => {
  await openTasks(Array.from({ length: 35 }, (_, index) => `Task ${index}`));
  expect(listed()).toHaveLength(30);

  await tap('Show more tasks');

  expect(listed()).toHaveLength(35);
});

test("the launcher's shortcut opens the field, ready for dictation", async () => {
  const { addTaskShortcut } = await openWithTasks();

  await actAndSettle(() => addTaskShortcut.emit());

  expect(screen.getByLabelText('New task')).toHaveProp('autoFocus', true);
});

test.each([
  ['marks it done', 'done'],
  ['deletes it', 'archived'],
])('text typed into a task while another device %s is kept', async (_, status) => {
  const { storage, voice, foreground } = await openWithTasks();
  await tap(/Add a first move/);
  await type('First move', 'Find the basket');

  storage.sqlite.run("UPDATE tasks SET status = ? WHERE title = 'Laundry'", [status]);
  // Any arrival makes the app read its tasks again, as a pull does.
  voice.add('Said to the assistant');
  await actAndSettle(() => foreground.setVisible(true));
  await tap('Save');

  expect(storage.rows('tasks')[0]).toMatchObject({
    title: 'Laundry',
    firstMove: 'Find the basket',
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await openTasks();
    await tap('Edit Email');
  });

  test('saves when it is closed without "Save"', async () => {
    await type('Task', 'Email the bank');

    await tap('Close');

    expect(listed()).toEqual(['Laundry', 'Email the bank', 'Dishes']);
  });

  test('stays open on an empty title, and says why', async () => {
    await type('Task', ' ');

    await tap('Save');

    expect(screen.getByText('Give the task a few words.')).toBeOnTheScreen();
  });

  test('can be left without saving once a save has been held back', async () => {
    await type('Task', '');
    await tap('Close');

    await tap('Leave without saving');

    expect(listed()).toEqual(['Laundry', 'Email', 'Dishes']);
  });

  test('deletes a task, even one with unsaved edits', async () => {
    await type('Task', '');

    await tap('Delete task');

    expect(listed()).toEqual(['Laundry', 'Dishes']);
  });

  test('offers to undo a deletion, which puts the task back in its place', async () => {
    await tap('Delete task');

    await tap('Undo');

    expect(listed()).toEqual(['Laundry', 'Email', 'Dishes']);
  });
});
