import type { Display } from '@/services/device/display';
import type { LockScreen } from '@/services/lockScreen/lockScreen';

export const previewDisplay: Display = {
  stayAwake: () => Promise.resolve(),
  allowSleep: () => Promise.resolve(),
  announce: (text) => console.info(`Screen reader: ${text}`),
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};

function setTabTitle(title: string): Promise<void> {
  document.title = title;
  return Promise.resolve();
}

export const tabTitleLockScreen: LockScreen = {
  show: ({ title, caption }) => setTabTitle(`${title} · ${caption}`),
  clear: () => setTabTitle('Leeway'),
};
