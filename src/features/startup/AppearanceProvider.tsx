import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS } from '@/components/theme';
import { SchemeContext } from '@/components/useColors';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

/** Applies the chosen theme to the screens below and to the system's parts around them. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { display } = useApp().services;
  const theme = useSetting('theme');
  const hasPhoto = useSetting('bgPhotoName') !== null;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => display.setTheme(theme), [display, theme]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].background), [scheme]);

  return (
    <SchemeContext value={hasPhoto ? `${scheme}OnPhoto` : scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
