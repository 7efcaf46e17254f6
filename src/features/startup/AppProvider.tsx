import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FONTS } from '@/components/fonts';
import { AppContext } from '@/hooks/useApp';
import type { Services } from '@/services/services';
import { openApp, type App } from '@/state/app';
import { CannotOpen } from './CannotOpen';

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Opens the app behind the splash screen, then hands it to the screens. */
export function AppProvider({ services, children }: AppProviderProps): ReactElement | null {
  const [opened, setOpened] = useState<{ app: App } | { error: unknown } | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opening = Promise.all([openApp(services), loadFonts(FONTS)]).then(
      ([app]) => ({ app }),
      (error: unknown) => ({ error }),
    );
    void opening.then(setOpened).then(SplashScreen.hide);
    return () => void opening.then((result) => 'app' in result && result.app.close());
  }, [services, attempt]);

  if (!opened) return null;
  if ('error' in opened)
    return <CannotOpen error={opened.error} retry={() => setAttempt(attempt + 1)} />;
  return <AppContext value={opened.app}>{children}</AppContext>;
}
