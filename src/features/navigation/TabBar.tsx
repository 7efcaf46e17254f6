import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { SectionButton } from './SectionButton';
import { SECTIONS } from './sections';

/** In place of the navigator's own bar, whose buttons would take the second half of a double tap. */
export function TabBar({ openRoute }: { openRoute: string | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="tablist" edges={['left', 'right', 'bottom']} style={styles.bar}>
      {SECTIONS.map((section) => (
        <SectionButton
          key={section.route}
          section={section}
          isOpen={section.route === openRoute}
          style={styles.tab}
          labelProps={{ allowFontScaling: false, style: styles.label }}
        />
      ))}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 12, lineHeight: 16 },
}));
