import {
  cancelAllScheduledNotificationsAsync,
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
} from 'expo-notifications';

/**
 * Version 1.0 gave Android's cues to expo-notifications, which keeps them through an update. Every
 * launch sets all cues anew with our own module, so those would sound a second time.
 */
export async function removeLegacyCues(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  // The list also holds our own modules' notifications, which name no sound in their data.
  for (const { request } of await getPresentedNotificationsAsync()) {
    if (request.content.data?.sound) await dismissNotificationAsync(request.identifier);
  }
}
