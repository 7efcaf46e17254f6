import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { SECTIONS } from './sections';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

export function SectionTabs(): ReactElement {
  const isWide = useIsWide();
  const Bar = isWide ? Sidebar : TabBar;
  return (
    <Tabs
      tabBar={({ state }) => <Bar openRoute={state.routeNames[state.index]} />}
      screenOptions={{ tabBarPosition: isWide ? 'left' : 'bottom', headerShown: false }}
    >
      {SECTIONS.map(({ route, title }) => (
        <Tabs.Screen key={route} name={route} options={{ title }} />
      ))}
    </Tabs>
  );
}
