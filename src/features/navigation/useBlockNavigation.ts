import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/useApp';

/** Opens a block's screen when it starts, and when the app is launched with it live. */
export function useBlockNavigation(): void {
  const { block } = useApp();
  const [launchPath] = useState(usePathname());

  useEffect(() => {
    // A launch by a link, such as a ringing alarm's, goes where the link leads.
    if (block.getState().live && launchPath === '/') router.navigate('/block');
    return block.subscribe(({ live }, before) => {
      if (live && !before.live) router.navigate('/block');
    });
  }, [block, launchPath]);
}
