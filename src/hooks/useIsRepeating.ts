import { isRepeating } from '@/domain/cue/repeatableCue';
import { useLiveBlock } from './useLiveBlock';
import { useSetting } from './useSetting';
import { useTimeAt } from './useTimeAt';

/** Whether level 4 is repeating a cue, of the block or of "Cue me at". */
export function useIsRepeating(): boolean {
  const live = useLiveBlock();
  const blockCue = live?.state === 'running' ? live.cue : null;
  const timeCue = useSetting('timeCue');
  const ceiling = useSetting('cueCeiling');
  const now = useTimeAt(blockCue?.at ?? null, timeCue?.at ?? null);
  return isRepeating(blockCue, ceiling, now) || isRepeating(timeCue, ceiling, now);
}
