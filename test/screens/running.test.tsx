import { router } from 'expo-router';
import { at } from '../support/time';
import {
  actAndSettle,
  killAndReopenAt,
  leaveUntil,
  openLeeway,
  screen,
  startFirstBlock,
  tap,
  type,
  watchUntil,
} from '../support/user';

let device;

beforeEach(async () => {
  device = await openLeeway();
  await startFirstBlock(25);
});

const stopLink = () => device.lockScreen.shown.stopUrl.replace('leeway:/', '');

const controls = () =>
  screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

test('Running has four controls before the planned end', () => {
  expect(controls()).toEqual(['Minimise', 'Keep an eye on', 'Cues and length', 'Stop']);
});

test.each([
  ['after the planned end', '10:31:00', 5],
  ['while the question shows', '11:31:00', 6],
])('%s, at %s, Running has %i controls', async (_, time, count) => {
  await leaveUntil(device, at(time));

  expect(controls()).toHaveLength(count);
});

test('Undo within ten seconds resumes the block, and no outcome is written', async () => {
  await tap('Stop');
  await watchUntil(at('10:00:09'));

  await tap('Undo');
  await watchUntil(at('10:00:39'));

  expect(screen.getByText('0:30')).toBeOnTheScreen();
  expect(device.storage.rows('blocks')).toMatchObject([{ state: 'running', ending: null }]);
});

test('ten seconds after Stop, the app is back on the Launchpad', async () => {
  await tap('Minimise');
  await tap('History');
  await tap(/^Back to Write the report/);

  await tap('Stop');
  await watchUntil(at('10:00:10'));

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

test('killed just after Start and opened at 10:07, Running shows 7:00', async () => {
  await killAndReopenAt(device, at('10:07:00'));

  expect(screen.getByRole('timer')).toHaveTextContent(/^7:00/);
});

test('Back minimises the block to a pill that says how far over it is', async () => {
  await actAndSettle(router.back);
  await tap('History');

  await leaveUntil(device, at('10:31:00'));

  expect(screen.getByLabelText(/^Back to Write the report/)).toHaveTextContent(/^Over by 6 min/);
});

test("times of day follow the device's 12-hour clock", async () => {
  device.services.hourCycle = () => 12;

  await killAndReopenAt(device, at('10:07:00'));

  expect(screen.getByText('Started 10:00 AM · planned until 10:25 AM')).toBeOnTheScreen();
});

test("the lock screen's Stop launches a dead app into the undo bar", async () => {
  await killAndReopenAt(device, at('10:12:00'), stopLink());

  expect(screen.getByText('Stopped after 12 min')).toBeOnTheScreen();
});

test("the lock screen's Stop does not open Running a second time", async () => {
  await actAndSettle(() => router.navigate(stopLink()));
  await tap('Undo');

  await actAndSettle(router.back);

  expect(screen.getByLabelText('Back to the timer')).toBeOnTheScreen();
});

test('a block opened over a sheet with unsaved text goes back to that sheet when it ends', async () => {
  await tap('Minimise');
  await tap(/Add a first move/);
  await type('Task', '');

  await actAndSettle(() => router.navigate(stopLink()));
  await watchUntil(at('10:00:10'));

  expect(screen.getByLabelText('Task')).toHaveDisplayValue('');
});

test('when the clock is set back with Running open, every line follows', async () => {
  await leaveUntil(device, at('10:20:00'));

  jest.setSystemTime(at('10:10:00'));
  await watchUntil(at('10:10:02'));

  expect(screen.getByText('15 min left')).toBeOnTheScreen();
  expect(screen.getByText('It is 10:10')).toBeOnTheScreen();
});
