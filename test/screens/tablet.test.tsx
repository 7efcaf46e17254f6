import { fireEvent } from '@testing-library/react-native';
import { deviceWith } from '../support/archives';
import { hardwareKeys } from '../support/fakes/expoKeyEvent';
import { aTask } from '../support/samples';
import { actAndSettle, enter, openLeeway, resizeWindow, screen, tap, type } from '../support/user';

async function press(key, modifiers = { altKey: true }) {
  await actAndSettle(() => hardwareKeys.emit({ key, ...modifiers }));
}

beforeEach(async () => {
  await resizeWindow({ width: 1180, height: 820 });
  await openLeeway(
    await deviceWith({
      tasks: [aTask({ title: 'Laundry', createdAt: 1 }), aTask({ title: 'Email', createdAt: 2 })],
    }),
  );
});

test('a wide window has Tasks in a sidebar, beside every section', async () => {
  await tap('History');

  expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Edit Email')).toBeOnTheScreen();
});

test.each([
  ['in a narrow split view', 507, 820],
  ['on a phone on its side', 844, 390],
])('%s, Tasks goes back behind its button', async (_, width, height) => {
  await resizeWindow({ width, height });

  expect(screen.queryByLabelText('Edit Email')).toBeNull();
  expect(screen.getByLabelText('Tasks')).toBeOnTheScreen();
});

test('a draft that was added in the sheet is gone from the sidebar', async () => {
  await type('New task', 'Dishes');
  await press('KeyN');

  await enter('New task', 'Dishes');
  await tap('Close');

  expect(screen.getByLabelText('New task')).toHaveDisplayValue('');
});

describe('shortcuts', () => {
  async function startByKey() {
    await type('Minutes', '15');
    await press('KeyS');
  }

  test('S starts the length that is in the field', async () => {
    await startByKey();

    expect(screen.getByText('15 min left')).toBeOnTheScreen();
  });

  test('S starts nothing from behind a countdown form', async () => {
    await type('Minutes', '15');
    await press('KeyC');
    await tap('New');

    await press('KeyS');

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('come back when another screen covers the field that was typed in', async () => {
    await actAndSettle(() => fireEvent(screen.getByLabelText('Minutes'), 'focus'));
    await tap('Keep an eye on');

    await press('Digit2');

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });

  test('leave the focus to a field that opens with it', async () => {
    const { timesFocusTaken } = hardwareKeys;

    await press('KeyN');

    expect(hardwareKeys.timesFocusTaken).toBe(timesFocusTaken);
  });

  test('X stops the block', async () => {
    await startByKey();

    await press('KeyX');

    expect(screen.getByText(/^Stopped after/)).toBeOnTheScreen();
  });

  test('U undoes', async () => {
    await tap('Mark done');

    await press('KeyU');

    expect(screen.getByLabelText('Edit Laundry')).toBeOnTheScreen();
  });

  test('N opens a field for a new task', async () => {
    await press('KeyN');

    expect(screen.getByLabelText('New task')).toHaveProp('autoFocus', true);
  });

  test.each([
    ['Digit1', 'Now'],
    ['Digit2', 'History'],
    ['Digit3', 'Notes'],
    ['Digit4', 'Settings'],
  ])('%s goes from the countdowns to %s', async (key, name) => {
    await press('KeyC');
    expect(screen.getByText('No countdowns yet')).toBeOnTheScreen();

    await press(key);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('do nothing without Option', async () => {
    await press('Digit2', {});

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });

  test('rest while a field is typed in, and come back afterwards', async () => {
    await actAndSettle(() => fireEvent(screen.getByLabelText('New task'), 'focus'));
    await press('Digit2');
    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();

    await actAndSettle(() => fireEvent(screen.getByLabelText('New task'), 'blur'));
    await press('Digit2');
    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });

  test('are listed in Help', async () => {
    await tap('Settings');
    await tap('Help');

    expect(screen.getAllByText(/^(Option|Alt) \+ /)).toHaveLength(9);
  });
});
