import { useStore } from 'zustand';
import type { Settings } from '@/domain/settings/settings';
import { useApp } from './useApp';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useApp().settings, (settings) => settings[name]);
}
