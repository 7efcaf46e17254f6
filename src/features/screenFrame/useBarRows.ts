import { useStore } from 'zustand';
import { workedSec } from '@/domain/block/blockTime';
import { spanText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useIsRepeating } from '@/hooks/useIsRepeating';
import { useLiveBlock } from '@/hooks/useLiveBlock';

export interface BarRow {
  text: string;
  action: 'OK' | 'Undo' | 'Silence';
  onPress: () => unknown;
  /** For an Undo that will not go by itself. */
  onGiveUp?: () => void;
}

/** The newest thing that can be undone, which may be a Stop. */
export function useUndoRow(): BarRow | null {
  const { block, notices } = useApp();
  const live = useLiveBlock();
  const offer = useStore(notices, (state) => state.offers.at(-1));

  if (live?.state === 'stopping' && !(offer && offer.expiresAt > live.undoDeadline)) {
    const text = `Stopped after ${spanText(workedSec(live, live.endedAt))}`;
    return { text, action: 'Undo', onPress: block.undoStop };
  }
  if (!offer) return null;
  return {
    text: offer.text,
    action: 'Undo',
    onPress: () => notices.takeOffer(offer),
    onGiveUp: offer.wasRefused ? () => notices.giveUpOffer(offer) : undefined,
  };
}

export function useMessageRow(): BarRow | null {
  const { notices } = useApp();
  const text = useStore(notices, (state) => state.message);
  return text === null ? null : { text, action: 'OK', onPress: notices.dismiss };
}

export function useSilenceRow(): BarRow | null {
  const { cues } = useApp();
  return useIsRepeating()
    ? { text: 'Your cue is repeating', action: 'Silence', onPress: cues.silence }
    : null;
}
