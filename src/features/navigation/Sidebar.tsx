import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { rowStyle } from '@/components/RowText';
import { Text } from '@/components/Text';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { NewTaskField } from '@/features/tasks/NewTaskField';
import { TaskList } from '@/features/tasks/TaskList';
import { SectionButton } from './SectionButton';
import { SECTIONS } from './sections';

/** Takes the tab bar's place in a wide window, and holds Tasks as well. */
export function Sidebar({ openRoute }: { openRoute: string | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.sidebar}>
      <TaskList>
        <View role="tablist" style={styles.sections}>
          {SECTIONS.map((section) => {
            const isOpen = section.route === openRoute;
            return (
              <SectionButton
                key={section.route}
                section={section}
                isOpen={isOpen}
                style={[styles.section, isOpen && styles.open]}
              />
            );
          })}
        </View>
        <Text role="heading" variant="lead">
          Tasks
        </Text>
        <NewTaskField />
      </TaskList>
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
