import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { FakeForeground } from '@test/support/fakes/screen';
import { aRunningBlock } from '@test/support/samples';
import { at } from '@test/support/time';
import { blockCues } from '@/domain/cuePlan/blockCues';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createClock } from '../../device/clock';
import { createNotificationScheduler } from '../notificationScheduler';

jest.mock('expo-notifications', () => jest.requireActual('@test/support/fakes/expoNotifications'));

let foreground;
let player;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00:00') });
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  foreground = new FakeForeground();
  player = { play: jest.fn() };
  scheduler = createNotificationScheduler(
    createClock(() => Date.now(), foreground),
    player,
  );
});

const deny = () =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

/** Schedules a block's cue, and returns what the system was asked for. */
async function schedule({ level = 2, cueAt = at('10:25:00') } = {}) {
  const [{ sound, message }] = blockCues(
    aRunningBlock(),
    { ...DEFAULT_SETTINGS, cueCeiling: level },
    Date.now(),
  );
  await scheduler.schedule('cue', cueAt, level, sound, message);
  return Notifications.scheduleNotificationAsync.mock.lastCall?.[0];
}

test('a cue is a dated notification that names its task', async () => {
  expect(await schedule()).toMatchObject({
    identifier: 'cue',
    content: { title: 'Write the report' },
    trigger: { type: 'date', date: at('10:25:00') },
  });
});

test('a cue that is less than a second away is moved to where the system accepts it', async () => {
  expect((await schedule({ cueAt: at('10:00:00.200') })).trigger.date).toBe(at('10:00:01'));
});

test('of the buttons, only Stop opens the app', async () => {
  const { content } = await schedule({ level: 4 });

  const [category, buttons] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(category).toBe(content.categoryIdentifier);
  expect(buttons).toEqual([
    { identifier: 'silence', buttonTitle: 'Silence', options: { opensAppToForeground: false } },
    {
      identifier: 'again',
      buttonTitle: 'Cue me in 5 min',
      options: { opensAppToForeground: false },
    },
    { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: true } },
  ]);
});

test('a notification carries what native code needs in order to answer it', async () => {
  expect((await schedule()).content.data).toMatchObject({
    atMs: at('10:25:00'),
    followUp: { afterMs: 300_000 },
  });
});

test('cues that are scheduled at once register their buttons once', async () => {
  await Promise.all(Array.from({ length: 64 }, () => schedule()));

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
});

test('two sets of buttons that are needed at once are both kept', async () => {
  let kept = [];
  Notifications.setNotificationCategoryAsync.mockImplementation(async (id) => {
    const before = await Promise.resolve(kept);
    kept = [...before, id];
  });

  await Promise.all([schedule({ level: 2 }), schedule({ level: 4 })]);

  expect(kept).toHaveLength(2);
});

test('buttons that the system refused are registered at the next try', async () => {
  Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('refused'));
  await expect(schedule()).rejects.toThrow('refused');

  await schedule();

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
});

test('scheduling takes a notification with the same id off the screen', async () => {
  await schedule();

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('cue');
});

test('cancelling removes a notification whether it is waiting or showing', async () => {
  await scheduler.cancel('cue');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('cue');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('cue');
});

describe('in the open app', () => {
  async function arrive(level) {
    const request = await schedule({ level });
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    jest.advanceTimersByTime(25 * 60_000);
    return handleNotification({ request });
  }

  test('a cue is heard once: the system plays it, and the app only buzzes', async () => {
    expect((await arrive(2)).shouldPlaySound).toBe(true);
    expect(player.play.mock.calls).toEqual([['buzz']]);
  });

  test("level 1 does not fall back to the system's default sound", async () => {
    expect((await arrive(1)).shouldPlaySound).toBe(false);
  });

  if (Platform.OS === 'ios') {
    test.each([
      [1, 'an iPad', true],
      [2, 'an iPad', false],
      [1, 'an iPhone', false],
    ])('level %i on %s shows a banner: %s', async (level, device, showsBanner) => {
      jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(device === 'an iPad');

      expect((await arrive(level)).shouldShowBanner).toBe(showsBanner);
    });
  }

  test('a cue opens nothing', async () => {
    expect(await arrive(4)).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system status %j is "%s"', async (status, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await scheduler.permission()).toBe(permission);
});

describe('with notifications denied', () => {
  beforeEach(() => void deny());

  test('the cue still plays while the app is open', async () => {
    await schedule();

    jest.advanceTimersByTime(25 * 60_000);

    expect(player.play.mock.calls).toEqual([['softTone']]);
  });

  test('a cue that came due while the app was away does not play on return', async () => {
    await schedule();

    foreground.setVisible(false);
    jest.advanceTimersByTime(40 * 60_000);
    foreground.setVisible(true);

    expect(player.play).not.toHaveBeenCalled();
  });

  test('a cancelled cue does not play', async () => {
    await schedule();

    await scheduler.cancel('cue');
    jest.advanceTimersByTime(25 * 60_000);

    expect(player.play).not.toHaveBeenCalled();
  });
});

test.each([
  [1, 'silence.wav'],
  [2, 'soft_tone.wav'],
  [3, 'clear_chime.wav'],
  [4, 'clear_chime.wav'],
])('level %i is a time-sensitive notification with the sound %s', async (level, sound) => {
  expect((await schedule({ level })).content).toMatchObject({
    sound,
    interruptionLevel: 'timeSensitive',
  });
});

test('a cue is rounded up to a whole second, so that it never comes early', async () => {
  expect((await schedule({ cueAt: at('10:25:00.400') })).trigger.date).toBe(at('10:25:01'));
});
