import { muteWarnings } from '@test/support/quiet';
import { aRunningBlock } from '@test/support/samples';
import { at } from '@test/support/time';
import { toLockScreenBlock } from '@/domain/block/lockScreenBlock';
import { createLiveActivityLockScreen } from '../liveActivity';

const mockActivities = { start: jest.fn(), getInstances: jest.fn() };
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockActivities }));

const blockAt = (time) =>
  toLockScreenBlock(aRunningBlock(), { showSeconds: true, hourCycle: 24 }, at(time));
const block = blockAt('10:00:00');

beforeEach(() => {
  mockActivities.start.mockReset();
  mockActivities.getInstances.mockReturnValue([]);
});

test('a new activity goes stale at the planned end, which redraws it as running over', async () => {
  await createLiveActivityLockScreen().show(block);

  expect(mockActivities.start).toHaveBeenCalledWith(
    block,
    'leeway://block',
    new Date(at('10:25:00')),
  );
});

test('an activity that starts after the planned end is given no stale date', async () => {
  const over = blockAt('10:31:00');

  await createLiveActivityLockScreen().show(over);

  expect(mockActivities.start.mock.calls).toEqual([[over, 'leeway://block', undefined]]);
});

test('an activity from before a restart is updated, not doubled', async () => {
  const existing = { update: jest.fn() };
  mockActivities.getInstances.mockReturnValue([existing]);

  await createLiveActivityLockScreen().show(block);

  expect(existing.update).toHaveBeenCalledTimes(1);
  expect(mockActivities.start).not.toHaveBeenCalled();
});

test('a user who has turned Live Activities off is not told of it at every block', async () => {
  muteWarnings();
  mockActivities.start.mockImplementation(() => {
    throw new Error('Live Activities are not supported');
  });

  await expect(createLiveActivityLockScreen().show(block)).resolves.toBeUndefined();
});

test('clearing takes the activity off the lock screen at once', async () => {
  const existing = { end: jest.fn() };
  mockActivities.getInstances.mockReturnValue([existing]);

  await createLiveActivityLockScreen().clear();

  expect(existing.end).toHaveBeenCalledWith('immediate');
});
