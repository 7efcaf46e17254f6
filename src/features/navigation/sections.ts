import { router } from 'expo-router';
import type { IconName } from '@/components/Icon';

export interface AppSection {
  route: string;
  path: string;
  title: string;
  icon: IconName;
  openIcon: IconName;
}

export const SECTIONS: AppSection[] = [
  { route: 'index', path: '/', title: 'Now', icon: 'play-circle-outline', openIcon: 'play-circle' },
  {
    route: 'history',
    path: '/history',
    title: 'History',
    icon: 'calendar-clear-outline',
    openIcon: 'calendar-clear',
  },
  {
    route: 'notes',
    path: '/notes',
    title: 'Notes',
    icon: 'document-text-outline',
    openIcon: 'document-text',
  },
  {
    route: 'settings',
    path: '/settings',
    title: 'Settings',
    icon: 'settings-outline',
    openIcon: 'settings',
  },
];

export function showSection(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
