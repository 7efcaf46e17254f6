import { AppState } from 'react-native';
import type { Unsubscribe } from './subscription';

export interface Foreground {
  isVisible(): boolean;
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

// On iOS an app under a system dialog is "inactive", yet still on screen.
export const appForeground: Foreground = {
  isVisible: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
