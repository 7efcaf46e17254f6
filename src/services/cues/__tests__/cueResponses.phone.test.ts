import * as Notifications from 'expo-notifications';
import { notificationResponses } from '../cueResponses';

jest.mock('expo-notifications', () => jest.requireActual('@test/support/fakes/expoNotifications'));

const tapOn = (actionIdentifier) => ({
  actionIdentifier,
  notification: { request: { identifier: 'cue' } },
});

test('the button that launched the app is reported', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('again'));
  const listener = jest.fn();

  notificationResponses.subscribe(listener);

  expect(listener.mock.calls).toEqual([[{ cueId: 'cue', answer: 'again' }]]);
});

test('a tap on the notification itself is reported', () => {
  const listener = jest.fn();
  notificationResponses.subscribe(listener);

  const [report] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  report(tapOn('expo.modules.notifications.actions.DEFAULT'));

  expect(listener.mock.calls).toEqual([
    [{ cueId: 'cue', answer: 'expo.modules.notifications.actions.DEFAULT' }],
  ]);
});
