import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { Unsubscribe } from './subscription';

/** The "Add task" shortcut on the app's icon. */
export interface AddTaskShortcut {
  /** Reports each use, beginning with one that launched the app. */
  subscribe(listener: () => void): Unsubscribe;
}

export const launcherShortcut: AddTaskShortcut = {
  subscribe(listener) {
    const icon = Platform.OS === 'ios' ? 'add' : 'shortcut_add';
    void QuickActions.setItems([{ id: 'add-task', title: 'Add task', icon }]);
    if (QuickActions.initial) listener();
    const subscription = QuickActions.addListener(listener);
    return () => subscription.remove();
  },
};
