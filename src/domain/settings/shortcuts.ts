/** Each is pressed with Option (Alt), which neither system keeps for itself. */
export const SHORTCUTS = [
  { name: 'start', key: 'S', label: 'Start' },
  { name: 'stop', key: 'X', label: 'Stop' },
  { name: 'undo', key: 'U', label: 'Undo' },
  { name: 'newTask', key: 'N', label: 'New task' },
  { name: 'countdowns', key: 'C', label: 'Countdowns' },
  { name: 'now', key: '1', label: 'Now' },
  { name: 'history', key: '2', label: 'History' },
  { name: 'notes', key: '3', label: 'Notes' },
  { name: 'settings', key: '4', label: 'Settings' },
] as const;

export type Shortcut = (typeof SHORTCUTS)[number]['name'];

export interface KeyPress {
  /** The key's place on the keyboard, such as "KeyS" or "Digit1". */
  key: string;
  altKey?: boolean;
  repeat?: boolean;
}

export function shortcutFor({ key, altKey, repeat }: KeyPress): Shortcut | undefined {
  if (!altKey || repeat) return undefined;
  return SHORTCUTS.find((shortcut) => shortcut.key === key.replace(/^(Key|Digit)/, ''))?.name;
}
