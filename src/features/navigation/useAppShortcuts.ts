import { router } from 'expo-router';
import { useUndoRow } from '@/features/screenFrame/useBarRows';
import { useApp } from '@/hooks/useApp';
import { useShortcut } from '@/hooks/useShortcut';
import { showSection } from './sections';

/** The shortcuts that work on any screen. Start lives with its button. */
export function useAppShortcuts(): void {
  const undoRow = useUndoRow();
  useShortcut('undo', () => undoRow?.onPress());
  useShortcut('stop', useApp().block.stop);
  useShortcut('newTask', () => router.navigate('/add-task'));
  useShortcut('countdowns', () => router.navigate('/countdowns'));
  useShortcut('now', () => showSection('/'));
  useShortcut('history', () => showSection('/history'));
  useShortcut('notes', () => showSection('/notes'));
  useShortcut('settings', () => showSection('/settings'));
}
