import { router, useRootNavigationState } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/useApp';

interface NavigatorState {
  index?: number;
  routes: readonly { name: string; state?: NavigatorState }[];
}

/** Opens a block's screen when it starts, and when the app is launched with it live. */
export function useBlockNavigation(): void {
  const { block } = useApp();
  // Not the first pathname, which on Android is "/" whatever link launched the app.
  const [launchScreen] = useState(screenInFront(useRootNavigationState()));

  useEffect(() => {
    // A launch by a link, such as a ringing alarm's, goes where the link leads.
    if (block.getState().live && launchScreen === 'index') router.navigate('/block');
    return block.subscribe(({ live }, before) => {
      if (live && !before.live) router.navigate('/block');
    });
  }, [block, launchScreen]);
}

function screenInFront({ index = -1, routes }: NavigatorState): string | undefined {
  const route = routes.at(index);
  return route?.state ? screenInFront(route.state) : route?.name;
}
