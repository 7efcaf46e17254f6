import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { TEXT_STYLES } from '@/components/theme';
import { useColors } from '@/components/themed';

const TAB_BAR_HEIGHT = 56;

const SECTIONS: { route: string; title: string; icon: IconName; openIcon: IconName }[] = [
  { route: 'index', title: 'Now', icon: 'play-circle-outline', openIcon: 'play-circle' },
  {
    route: 'history',
    title: 'History',
    icon: 'calendar-clear-outline',
    openIcon: 'calendar-clear',
  },
  { route: 'settings', title: 'Settings', icon: 'settings-outline', openIcon: 'settings' },
];

export function SectionTabs(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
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
