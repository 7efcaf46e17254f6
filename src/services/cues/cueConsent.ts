import { requestPermissionsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { LEVEL_SOUNDS } from '@/domain/cue/cue';
import { systemAlarms } from '../../../modules/system-alarms';
import { createChannel } from './channels';

/** The ways in which a user can allow cues. */
export interface CueConsent {
  ask(): Promise<void>;
  /** Prompts only the first time, and only where the system has a prompt for alarms. */
  askForAlarms(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export const phoneCueConsent: CueConsent = {
  async ask() {
    // Android 13 shows its prompt only to an app that has a channel.
    if (Platform.OS === 'android') await createChannel(LEVEL_SOUNDS[DEFAULT_SETTINGS.cueCeiling]);
    await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  },
  askForAlarms: () => systemAlarms().authorize(),
  openSystemSettings: () => Linking.openSettings(),
};
