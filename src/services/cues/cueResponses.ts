import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import type { Unsubscribe } from '../device/subscription';

export interface CueResponse {
  cueId: string;
  /** The `answer` of the button that was tapped. Anything else is a tap on the notification. */
  answer: string;
}

export interface CueResponses {
  /** Reports each tap on a cue's notification, beginning with one that launched the app. */
  subscribe(listener: (response: CueResponse) => void): Unsubscribe;
}

export const notificationResponses: CueResponses = {
  subscribe(listener) {
    function report({ notification, actionIdentifier }: NotificationResponse): void {
      clearLastNotificationResponse();
      listener({
        cueId: notification.request.identifier,
        answer: actionIdentifier,
      });
    }

    const launchedBy = getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    const subscription = addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
