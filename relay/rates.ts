import { RelayRefusal } from '../src/domain/sync/relayProtocol';
import { HOUR_MS, MINUTE_MS, type Instant } from '../src/domain/time/time';
import type { RelayStore } from './store';

export interface RelayContext {
  store: RelayStore;
  now: () => Instant;
}

const RATES = {
  requestsByGroup: { most: 600, windowMs: MINUTE_MS },
  groupsByAddress: { most: 20, windowMs: HOUR_MS },
  codesByAddress: { most: 30, windowMs: HOUR_MS },
};

/** Counts one use in the store, so that the limit holds across processes. */
export async function limitRate(
  { store, now }: RelayContext,
  rate: keyof typeof RATES,
  who: string,
): Promise<void> {
  const { most, windowMs } = RATES[rate];
  if ((await store.counters.add(`${rate} ${who}`, 1, windowMs, now())) > most)
    throw new RelayRefusal('tooManyRequests');
}
