import { requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { LEVEL_SOUNDS } from '@/domain/cue';
import { ensureChannel } from './channels';

/** The two ways in which a user can allow cues. */
export interface CueConsent {
  ask(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export const notificationConsent: CueConsent = {
  async ask() {
    // Android 13 shows its prompt only to an app that has a channel.
    await ensureChannel(LEVEL_SOUNDS[DEFAULT_SETTINGS.cueCeiling]);
    await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  },
  openSystemSettings: () => Linking.openSettings(),
};
