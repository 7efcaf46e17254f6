import { AppState, Platform } from 'react-native';
import type { Unsubscribe } from './subscription';

export interface Foreground {
  isVisible(): boolean;
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

// On iOS an app under a system dialog is "inactive", yet still on screen.
export const appForeground: Foreground = {
  isVisible: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const change = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    // Android stays "active" under its shade, where the user may turn on Do Not Disturb. Closing the
    // shade counts as a return, as it does on iOS.
    const focus =
      Platform.OS === 'android'
        ? AppState.addEventListener('focus', () => listener(appForeground.isVisible()))
        : null;
    return () => {
      change.remove();
      focus?.remove();
    };
  },
};
