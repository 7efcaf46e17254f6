import { getCalendars } from 'expo-localization';
import type { HourCycle } from '@/domain/time/time';

export function deviceHourCycle(): HourCycle {
  return getCalendars()[0].uses24hourClock === false ? 12 : 24;
}
