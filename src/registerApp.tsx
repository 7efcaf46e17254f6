import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProvider } from '@/features/startup/AppProvider';
import type { Services } from '@/services/services';

/** Starts Leeway on the services that an entry point hands in. */
export function registerApp(services: Services): void {
  const routes = require.context('./app');

  function Leeway(): ReactElement {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(Leeway);
}
