import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance } from 'react-native';
import type { Settings } from '@/domain/settings/settings';

export interface Display {
  stayAwake(): Promise<void>;
  allowSleep(): Promise<void>;
  /** Has the screen reader say `text` once it has finished what it is saying. */
  announce(text: string): void;
  /** Makes the system's own parts, such as the keyboard, follow the app's theme. */
  setTheme(theme: Settings['theme']): void;
}

const KEEP_AWAKE_TAG = 'block';

export const phoneDisplay: Display = {
  async stayAwake() {
    // Android forgets this with each new window, and the library ignores a tag that it holds.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  },
  allowSleep: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
