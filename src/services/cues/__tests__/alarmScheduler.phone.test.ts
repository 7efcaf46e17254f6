import { FakeCueScheduler } from '@test/support/fakes/cueScheduler';
import { aRunningBlock } from '@test/support/samples';
import { at } from '@test/support/time';
import { blockCues } from '@/domain/cuePlan/blockCues';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { countdownCue, startCountdown } from '@/domain/countdown/countdown';
import { withSystemAlarms } from '../alarmScheduler';

const mockAlarms = { set: jest.fn(), cancel: jest.fn() };
jest.mock('../../../../modules/system-alarms', () => ({ systemAlarms: () => mockAlarms }));

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  mockAlarms.set.mockResolvedValue(true);
  notifications = new FakeCueScheduler(() => at('10:00:00'));
});

const pasta = (sound = 'softTone') =>
  countdownCue(
    startCountdown('pasta', { name: 'Pasta', lengthSec: 540, sound }, at('10:00:00')),
    5,
  );
const schedule = (cue) =>
  withSystemAlarms(notifications).schedule(cue.id, cue.at, cue.level, cue.sound, cue.message);

test('a countdown is a system alarm, and not a notification as well', async () => {
  await schedule(pasta());

  expect(mockAlarms.set).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'pasta',
      atMs: at('10:09:00'),
      title: 'Pasta',
      soundFile: 'soft_tone.wav',
    }),
  );
  expect(notifications.pending()).toEqual([]);
});

test('where alarms are missing or refused, a countdown falls back to a notification', async () => {
  mockAlarms.set.mockResolvedValue(false);

  await schedule(pasta());

  expect(notifications.pendingTimes()).toEqual(['10:09:00']);
});

test('once alarms are allowed, the notification that stood in is withdrawn', async () => {
  mockAlarms.set.mockResolvedValueOnce(false);
  await schedule(pasta());

  await schedule(pasta());

  expect(notifications.pending()).toEqual([]);
});

test.each([
  ['"Buzz only"', pasta('buzz')],
  [
    "a block's loudest cue",
    blockCues(aRunningBlock(), { ...DEFAULT_SETTINGS, cueCeiling: 4 }, at('10:00:00'))[0],
  ],
])('%s is a notification, never an alarm', async (_, cue) => {
  await schedule(cue);

  expect(mockAlarms.set).not.toHaveBeenCalled();
  expect(notifications.pending()).toHaveLength(1);
});

test('cancelling reaches the system alarm', async () => {
  await withSystemAlarms(notifications).cancel('pasta');

  expect(mockAlarms.cancel).toHaveBeenCalledWith('pasta');
});
