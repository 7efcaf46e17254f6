import { router } from 'expo-router';
import { useEffect } from 'react';
import { awaitsAnswer } from '@/domain/block/blockCues';
import { useApp } from '@/hooks/useApp';

/** Hands a tap on a notification to what the cue was for, and brings that on screen. */
export function useCueResponses(): void {
  const { services, block, countdowns } = useApp();

  useEffect(
    () =>
      services.cueResponses.subscribe((response) => {
        const { live } = block.getState();
        if (live && awaitsAnswer(live, response.cueId)) {
          void block.answerCue(response);
          router.navigate('/block');
        } else if (countdowns.getState().active.some(({ id }) => id === response.cueId)) {
          void countdowns.answerCue(response);
          router.navigate('/countdowns');
        }
      }),
    [services, block, countdowns],
  );
}
