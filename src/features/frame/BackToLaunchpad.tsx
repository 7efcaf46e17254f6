import { router, useFocusEffect } from 'expo-router';

function showLaunchpad(): void {
  router.dismissTo('/');
}

/** Stands where there is nothing to show, and leads back once it is the screen in front. */
export function BackToLaunchpad(): null {
  useFocusEffect(showLaunchpad);
  return null;
}
