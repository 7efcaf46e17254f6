import * as Notifications from 'expo-notifications';
import { FakeForeground } from '@test/support/fakes/screen';
import { aRunningBlock } from '@test/support/samples';
import { at } from '@test/support/time';
import { blockCues } from '@/domain/cuePlan/blockCues';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createClock } from '../../device/clock';
import { androidCuePlayer } from '../androidPlayer';
import { createAndroidScheduler } from '../androidScheduler';
import { removeLegacyCues } from '../legacyCues';

const mockAlarms = {
  authorize: jest.fn(),
  setCue: jest.fn(),
  cancelCue: jest.fn(),
  play: jest.fn(),
};
jest.mock('../../../../modules/system-alarms', () => ({ systemAlarms: () => mockAlarms }));
jest.mock('expo-notifications', () => jest.requireActual('@test/support/fakes/expoNotifications'));

const { HIGH, LOW, NONE } = Notifications.AndroidImportance;
const block = aRunningBlock();
let scheduler;

function setSystem({
  granted = true,
  filter = 1,
  importance = HIGH,
  bypassDnd = false,
  exactAlarms = true,
} = {}) {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted,
    canAskAgain: true,
    android: { interruptionFilter: filter },
  });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance, bypassDnd });
  mockAlarms.authorize.mockResolvedValue(granted && exactAlarms);
  mockAlarms.setCue.mockResolvedValue(exactAlarms);
}

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00:00') });
  jest.clearAllMocks();
  setSystem();
  const clock = createClock(() => Date.now(), new FakeForeground());
  scheduler = createAndroidScheduler(clock, androidCuePlayer);
});

/** Schedules all of a block's cues at once, and returns what the module was handed. */
async function schedule(settings = {}) {
  await Promise.all(
    blockCues(block, { ...DEFAULT_SETTINGS, ...settings }, Date.now()).map((cue) =>
      scheduler.schedule(cue.id, cue.at, cue.level, cue.sound, cue.message),
    ),
  );
  return mockAlarms.setCue.mock.calls.map(([json]) => JSON.parse(json));
}

test('the module is handed all that it needs in order to post and answer a cue', async () => {
  expect(await schedule()).toEqual([
    {
      id: `${block.id}.end-1500`,
      subjectId: block.id,
      atMs: at('10:25:00'),
      firstAtMs: at('10:25:00'),
      title: 'Write the report',
      body: expect.stringContaining('This is the end you planned'),
      channelId: 'cue-softTone-v1',
      soundFile: 'soft_tone.wav',
      vibrationMs: [0, 180],
      openUrl: 'leeway://block',
      stopUrl: `leeway://block?stop=${block.id}.0`,
      buttons: [
        { answer: 'again', label: 'Cue me in 5 min' },
        { answer: 'stop', label: 'Stop' },
      ],
      followUp: {
        id: `${block.id}.again`,
        afterMs: 300_000,
        replacesWithinMs: 60_000,
        body: expect.stringContaining('This is the cue you asked for'),
      },
    },
  ]);
});

test("level 4's last repeat says when the first cue sounded, and how to go on", async () => {
  expect((await schedule({ cueCeiling: 4 })).at(-1)).toMatchObject({
    atMs: at('10:45:00'),
    firstAtMs: at('10:25:00'),
    repeats: { everyMs: 30_000 },
  });
});

test('at ceiling 4 a regular cue sounds once, and the cue asked for on it repeats', async () => {
  const regular = (await schedule({ cueCeiling: 4, regularCueMin: 30 })).at(-1);

  expect(regular.repeats).toBeUndefined();
  expect(regular.followUp.repeats).toEqual({ everyMs: 30_000, aheadMs: 1_200_000 });
});

test.each([
  [1, null, [0, 180]],
  [2, 'soft_tone.wav', [0, 180]],
  [3, 'clear_chime.wav', [0, 220, 140, 220]],
  [4, 'clear_chime.wav', [0, 220, 140, 220]],
])(
  'level %i makes one vibrating channel, with the sound %s',
  async (cueCeiling, sound, vibrationPattern) => {
    const [{ channelId }] = await schedule({ cueCeiling });

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
      [channelId, expect.objectContaining({ sound, enableVibrate: true, vibrationPattern })],
    ]);
  },
);

test('cancelling reaches the module', async () => {
  await scheduler.cancel('cue');

  expect(mockAlarms.cancelCue).toHaveBeenCalledWith('cue');
});

test('a cue that the module holds is not played by the app as well', async () => {
  await schedule();

  jest.advanceTimersByTime(25 * 60_000);

  expect(mockAlarms.play).not.toHaveBeenCalled();
});

test('without exact alarms, a cue still plays while the app is open', async () => {
  setSystem({ exactAlarms: false });
  await schedule({ cueCeiling: 1 });

  jest.advanceTimersByTime(25 * 60_000);

  expect(mockAlarms.play.mock.calls).toEqual([['{"vibrationMs":[0,180]}']]);
});

test('a cue is set during Do Not Disturb, which may end before it', async () => {
  setSystem({ filter: 2 });

  expect(await schedule()).toHaveLength(1);
});

test.each([
  ['nothing in the way', 'granted', {}],
  ['notifications not yet allowed', 'undetermined', { granted: false }],
  ['the channel blocked', 'denied', { importance: NONE }],
  ['the channel set to silent', 'denied', { importance: LOW }],
  ['Do Not Disturb', 'doNotDisturb', { filter: 2 }],
  ['Do Not Disturb that lets the channel through', 'granted', { filter: 2, bypassDnd: true }],
  ['total silence', 'doNotDisturb', { filter: 3, bypassDnd: true }],
  ['alarms only', 'doNotDisturb', { filter: 4, bypassDnd: true }],
  ['exact alarms taken away', 'denied', { exactAlarms: false }],
])('with %s, the permission is "%s"', async (_, permission, system) => {
  setSystem(system);

  expect(await scheduler.permission('softTone')).toBe(permission);
});

test('a channel that has not been made yet is not blocked', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);

  expect(await scheduler.permission('softTone')).toBe('granted');
});

test('a cue from before an update is taken off the screen, and a ringing alarm is not', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: 'old cue', content: { data: { sound: 'softTone' } } } },
    { request: { identifier: 'alarm', content: { data: { 'android.title': 'Pasta' } } } },
  ]);

  await removeLegacyCues();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['old cue']]);
});
