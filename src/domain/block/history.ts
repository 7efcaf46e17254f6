import { startOfDay } from 'date-fns/startOfDay';
import type { EndedBlock } from './block';
import { ENDINGS, type Ending } from './ending';
import type { Instant } from '../time/time';

export interface HistoryDay {
  /** Local midnight. */
  day: Instant;
  blocks: EndedBlock[];
}

/** A block belongs to the local day on which it started. */
export function dayOf(block: EndedBlock): Instant {
  return startOfDay(block.startedAt).getTime();
}

export function groupByDay(newestFirst: EndedBlock[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const block of newestFirst) {
    const current = days.at(-1);
    if (current && block.startedAt >= current.day) current.blocks.push(block);
    else days.push({ day: dayOf(block), blocks: [block] });
  }
  return days;
}

/** Only the endings that occurred: a zero would read as something left undone. */
export function countEndings(blocks: EndedBlock[]): { ending: Ending; count: number }[] {
  return ENDINGS.map((ending) => ({
    ending,
    count: blocks.filter((block) => block.ending === ending).length,
  })).filter(({ count }) => count > 0);
}
