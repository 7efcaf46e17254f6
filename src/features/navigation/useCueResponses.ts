import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';

/** Hands a tap on a notification to what the cue was for, and brings that on screen. */
export function useCueResponses(): void {
  const { services, block, countdowns, cues } = useApp();

  useEffect(
    () =>
      services.cueResponses.subscribe(({ cueId, answer }) => {
        const { live } = block.getState();
        if (answer === 'silence') void cues.silence();
        if (live && cueId.startsWith(live.id)) {
          if (answer === 'again') void cues.cueAgain();
          if (answer === 'stop') void block.stop();
          router.navigate('/block');
        } else if (countdowns.getState().active.some(({ id }) => id === cueId)) {
          if (answer === 'again') void countdowns.ringAgain(cueId);
          if (answer === 'dismiss') void countdowns.dismiss(cueId);
          router.navigate('/countdowns');
        }
      }),
    [services, block, countdowns, cues],
  );
}
