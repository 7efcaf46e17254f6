import * as QuickActions from 'expo-quick-actions';
import type { Unsubscribe } from './subscription';

/** The "Add task" shortcut on the app's icon. */
export interface AddTaskShortcut {
  /** Reports each use, beginning with one that launched the app. */
  subscribe(listener: () => void): Unsubscribe;
}

/** For Android, which has no dependable route through its assistant. */
export function createLauncherShortcut(): AddTaskShortcut {
  void QuickActions.setItems([{ id: 'add-task', title: 'Add task', icon: 'shortcut_add' }]);
  let isLaunchUnreported = Boolean(QuickActions.initial);

  return {
    subscribe(listener) {
      if (isLaunchUnreported) listener();
      isLaunchUnreported = false;
      const subscription = QuickActions.addListener(listener);
      return () => subscription.remove();
    },
  };
}
