/** A local time on Friday 8 January 2027, or on a later day of that month. */
export function at(time: string, day = 8) {
  return new Date(`2027-01-${String(day).padStart(2, '0')}T${time}`).getTime();
}

export function nextDay(time: string) {
  return at(time, 9);
}

export function timeOf(instant: number) {
  return new Date(instant).toTimeString().slice(0, 8);
}
