import type { WatchSnapshot } from '@/domain/watch/watchSnapshot';
import { watchSession } from '../../../modules/watch-session';
import { folderInbox, type Inbox } from '../device/inbox';
import type { Unsubscribe } from '../device/subscription';

export interface WatchLink {
  /** Only the newest snapshot is delivered, whenever the watch is next in reach. */
  publish(snapshot: WatchSnapshot): void;
  inbox: Inbox;
  onArrival(listener: () => void): Unsubscribe;
}

export function createAppleWatchLink(): WatchLink {
  const session = watchSession();
  return {
    publish: (snapshot) => session.publish(JSON.stringify(snapshot)),
    inbox: folderInbox('from-watch'),
    onArrival(listener) {
      const subscription = session.addListener('onArrival', listener);
      return () => subscription.remove();
    },
  };
}
