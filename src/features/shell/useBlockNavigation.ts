import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';

/** Opens a block's screen when it starts, and when the app is launched with it live. */
export function useBlockNavigation(): void {
  const liveId = useStore(useApp().block, (state) => state.live?.id);

  useEffect(() => {
    if (liveId) router.navigate('/block');
  }, [liveId]);
}
