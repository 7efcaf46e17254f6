import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';
import { SECTIONS, showSection } from './sections';

/** Goes where a tap on a cue's notification, or on its Stop, leads. */
export function useCueLinks(): void {
  const { cueLinks } = useApp().services;

  useEffect(() => cueLinks?.subscribe(followLink), [cueLinks]);
}

function followLink(url: string): void {
  const path = url.replace('leeway://', '/');
  // A link that names no screen opens the app as it was.
  if (path === '/') return;
  if (SECTIONS.some((section) => section.path === path)) showSection(path);
  else router.navigate(path);
}
