// A tap on a cue's notification opens the app, through the real service that iOS uses.

import * as Notifications from 'expo-notifications';
import { blocksTable } from '@/data/blocks';
import { countdownCue, startCountdown } from '@/domain/countdown/countdown';
import { selfTestCue } from '@/domain/cue/cue';
import { cueAt } from '@/domain/cue/repeatableCue';
import { blockCues } from '@/domain/cuePlan/blockCues';
import { timeOfDayCues } from '@/domain/cuePlan/timeOfDayCues';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { notificationLinks } from '@/services/cues/cueLinks';
import { toNotificationRequest } from '@/services/cues/notificationRequest';
import { createDevice } from '../support/device';
import { aRunningBlock } from '../support/samples';
import { at } from '../support/time';
import { actAndSettle, openLeeway, screen } from '../support/user';

jest.mock('expo-notifications', () => jest.requireActual('../support/fakes/expoNotifications'));

const NOW = at('10:12:00');
const block = aRunningBlock({ plannedSec: 600 });
const tea = startCountdown('tea', { name: 'Tea', lengthSec: 60, sound: 'buzz' }, at('10:00:00'));
const [endCue] = blockCues(block, DEFAULT_SETTINGS, NOW);
const [timeCue] = timeOfDayCues({ ...DEFAULT_SETTINGS, timeCue: cueAt(NOW) }, 24, NOW);

const responseTo = (cue, actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) => ({
  actionIdentifier,
  notification: { request: toNotificationRequest(cue, undefined, NOW) },
});

async function openWithBlock() {
  const device = createDevice();
  device.services.cueLinks = notificationLinks;
  await device.seed((sql) => blocksTable.save(sql, [block]));
  jest.setSystemTime(NOW);
  return openLeeway(device);
}

function respond(response) {
  const [report] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return actAndSettle(() => report(response));
}

test('Stop launches a dead app into the undo bar', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(responseTo(endCue, 'stop'));

  await openWithBlock();

  expect(screen.getByText('Stopped after 12 min')).toBeOnTheScreen();
});

test('Stop that is reported after the app has opened shows the undo bar', async () => {
  await openWithBlock();

  await respond(responseTo(endCue, 'stop'));

  expect(screen.getByText('Stopped after 12 min')).toBeOnTheScreen();
});

test("a tap on a block's notification does not stop the block", async () => {
  const { storage } = await openWithBlock();

  await respond(responseTo(endCue));

  expect(storage.rows('blocks')).toMatchObject([{ state: 'running' }]);
});

test.each([
  ['a countdown', '/countdowns', countdownCue(tea, 5)],
  ['the self-test', '/settings', selfTestCue(2, NOW)],
  ['"Cue me at"', '/block', timeCue],
])('with Running open, a tap on the notification of %s leads to %s', async (_, path, cue) => {
  await openWithBlock();

  await respond(responseTo(cue));

  expect(screen).toHavePathname(path);
});

test('a button that leaves the app closed opens no screen', async () => {
  await openWithBlock();

  await respond(responseTo(countdownCue(tea, 5), 'again'));

  expect(screen).toHavePathname('/block');
});
