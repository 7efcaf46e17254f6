import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import type { Unsubscribe } from '../device/subscription';

/** For iOS, where a notification opens the app but cannot open it at a link. */
export interface CueLinks {
  /** Reports the link of each tap that opens the app, beginning with one that launched it. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export const notificationLinks: CueLinks = {
  subscribe(listener) {
    function report(response: NotificationResponse): void {
      clearLastNotificationResponse();
      const url = linkOf(response);
      if (typeof url === 'string') listener(url);
    }

    const launchedBy = getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    const subscription = addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};

function linkOf({ actionIdentifier, notification }: NotificationResponse): unknown {
  const { data } = notification.request.content;
  if (actionIdentifier === DEFAULT_ACTION_IDENTIFIER) return data?.openUrl;
  return actionIdentifier === 'stop' ? data?.stopUrl : undefined;
}
