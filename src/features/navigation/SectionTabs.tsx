import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { TEXT_STYLES } from '@/components/theme';
import { useColors } from '@/components/useColors';
import { useIsWide } from '@/hooks/useIsWide';
import { SECTIONS } from './sections';
import { Sidebar } from './Sidebar';

const TAB_BAR_HEIGHT = 56;

export function SectionTabs(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Tabs
      tabBar={
        isWide
          ? ({ state }): ReactElement => <Sidebar openRoute={state.routeNames[state.index]} />
          : undefined
      }
      screenOptions={{
        tabBarPosition: isWide ? 'left' : 'bottom',
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: TEXT_STYLES.label.fontFamily, fontSize: 12 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderColor: colors.line,
          backgroundColor: colors.card,
        },
      }}
    >
      {SECTIONS.map(({ route, title, icon, openIcon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? openIcon : icon}
                color={focused ? 'accentText' : 'mutedText'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
