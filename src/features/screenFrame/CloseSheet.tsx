import { router, useFocusEffect } from 'expo-router';

function goBack(): void {
  router.back();
}

/** Closes its sheet. It stands in for a form that is finished, or for a subject that has gone. */
export function CloseSheet(): null {
  useFocusEffect(goBack);
  return null;
}
