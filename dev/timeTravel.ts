import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/time';
import { createClock, type Clock } from '@/services/device/clock';
import { appForeground, type Foreground } from '@/services/device/foreground';
import { addControl } from './controls';

const AHEAD_KEY = 'preview.clockAheadMs';
const JUMPS = {
  '+10 s': 10 * SECOND_MS,
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
};

export interface TimeTravel {
  clock: Clock;
  foreground: Foreground;
  /** To the app, a jump is time spent in the background. */
  jump(ms: number): void;
}

/** A clock that can be moved forward, and stays there across reloads. */
export function createTimeTravel(): TimeTravel {
  let aheadMs = Number(localStorage.getItem(AHEAD_KEY));
  const listeners = new Set<(isVisible: boolean) => void>();
  const notify = (isVisible: boolean): void => listeners.forEach((listener) => listener(isVisible));
  appForeground.subscribe(notify);

  const foreground: Foreground = {
    isVisible: appForeground.isVisible,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function jump(ms: number): void {
    aheadMs += ms;
    localStorage.setItem(AHEAD_KEY, String(aheadMs));
    notify(true);
  }

  for (const [label, ms] of Object.entries(JUMPS)) addControl(label, () => jump(ms));
  addControl('Real time', () => jump(-aheadMs));

  return { clock: createClock(() => Date.now() + aheadMs, foreground), foreground, jump };
}
