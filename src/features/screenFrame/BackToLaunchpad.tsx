import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Stands where there is nothing to show, and leads back once it is the screen in front. */
export function BackToLaunchpad(): null {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      // A sheet that was open beneath may hold unsaved text, so it is shown again instead.
      const isOverSheet = (navigation.getState()?.index ?? 0) > 1;
      if (isOverSheet) router.back();
      else router.dismissTo('/');
    }, [navigation]),
  );
  return null;
}
