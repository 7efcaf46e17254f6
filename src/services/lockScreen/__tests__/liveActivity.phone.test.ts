import { muteWarnings } from '@test/support/quiet';
import { aRunningBlock } from '@test/support/samples';
import { at } from '@test/support/time';
import { toLockScreenBlock } from '@/domain/block/lockScreenBlock';
import { createLiveActivityLockScreen } from '../liveActivity';

const mockActivities = { start: jest.fn(), getInstances: jest.fn() };
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockActivities }));

const block = toLockScreenBlock(aRunningBlock(), at('10:00:00'));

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
