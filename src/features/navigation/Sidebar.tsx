import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { rowStyle } from '@/components/RowText';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { OpenTasks } from '@/features/tasks/OpenTasks';
import { SECTIONS, showSection } from './sections';

/** Takes the tab bar's place in a wide window, and holds Tasks as well. */
export function Sidebar({ openRoute }: { openRoute: string | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.sidebar}>
      <OpenTasks>
        <View role="tablist" style={styles.sections}>
          {SECTIONS.map(({ route, path, title, icon, openIcon }) => {
            const isOpen = route === openRoute;
            const color = isOpen ? 'accentText' : 'text';
            return (
              <Tappable
                key={route}
                role="tab"
                aria-label={title}
                aria-selected={isOpen}
                onPress={() => showSection(path)}
                style={[styles.section, isOpen && styles.open]}
              >
                <Icon name={isOpen ? openIcon : icon} color={color} />
                <Text variant="label" color={color}>
                  {title}
                </Text>
              </Tappable>
            );
          })}
        </View>
        <Text role="heading" variant="lead">
          Tasks
        </Text>
      </OpenTasks>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  sidebar: {
    width: 330,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  sections: { gap: space.xs, paddingVertical: space.md },
  section: { ...rowStyle, paddingHorizontal: space.lg, borderRadius: corner.md },
  open: { backgroundColor: colors.accentSoft },
}));
