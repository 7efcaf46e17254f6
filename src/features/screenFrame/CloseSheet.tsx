import { router, useFocusEffect } from 'expo-router';

function goBack(): void {
  router.back();
}

/** Stands where a sheet's subject has gone, deleted here or on another device, and closes it. */
export function CloseSheet(): null {
  useFocusEffect(goBack);
  return null;
}
