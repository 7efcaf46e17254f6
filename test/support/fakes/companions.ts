import { randomUUID } from 'node:crypto';
import type { WatchSnapshot } from '@/domain/watch/watchSnapshot';
import type { Arrival } from '@/services/device/inbox';
import type { WatchLink } from '@/services/watch/watchLink';
import { Emitter } from './emitter';

export class FakeInbox {
  private readonly arrivals = new Set<Arrival>();

  list = () => [...this.arrivals];

  add(text: string, id: string = randomUUID()) {
    const arrival = { id, text, remove: () => void this.arrivals.delete(arrival) };
    this.arrivals.add(arrival);
  }
}

export class FakeWatch implements WatchLink {
  snapshot: WatchSnapshot | null = null;
  unconfirmed: { id: string }[] = [];
  private readonly messages = new FakeInbox();
  private readonly arrivals = new Emitter<void>();

  inbox = this.messages.list;
  onArrival = this.arrivals.subscribe;

  publish = (snapshot: WatchSnapshot) => {
    this.snapshot = snapshot;
    this.unconfirmed.splice(
      0,
      this.unconfirmed.findIndex(({ id }) => id === snapshot.lastCommandId) + 1,
    );
  };

  /** A tap on the watch. Returns the message that it sends, which is on its way until delivered. */
  tap(type: string, fields: object) {
    this.unconfirmed.push({ id: randomUUID(), at: Date.now(), type, ...fields });
    return JSON.stringify(this.unconfirmed);
  }

  deliver(message: string) {
    this.messages.add(message);
    this.arrivals.emit();
  }
}
