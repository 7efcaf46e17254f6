import { systemAlarms } from '../../../modules/system-alarms';
import { folderInbox, type Inbox } from '../device/inbox';
import type { Unsubscribe } from '../device/subscription';

/** Taps on the buttons that leave the app closed. Native code has already acted on each. */
export interface CueTaps {
  inbox: Inbox;
  onArrival(listener: () => void): Unsubscribe;
}

export const phoneCueTaps: CueTaps = {
  inbox: folderInbox('from-cues'),
  onArrival(listener) {
    const subscription = systemAlarms().addListener('onCueTap', listener);
    return () => subscription.remove();
  },
};
