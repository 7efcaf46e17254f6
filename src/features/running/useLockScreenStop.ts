import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';

/** Stop on the lock screen is a link to this screen that names the block to stop. */
export function useLockScreenStop(): void {
  const { block } = useApp();
  const { stop } = useLocalSearchParams<{ stop?: string }>();

  useEffect(() => {
    if (stop) void block.stopFromLockScreen(stop);
  }, [block, stop]);
}
