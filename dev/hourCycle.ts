import type { HourCycle } from '@/domain/time/time';

// A format says how it writes hours only if it includes them, and expo-localization's does not.
const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export function browserHourCycle(): HourCycle {
  return hour12 ? 12 : 24;
}
