import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { column } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { Backdrop } from './Backdrop';
import { NoticeBar } from './NoticeBar';

interface FrameProps {
  /** Where the screen meets the edge of the device, and not a tab bar. */
  edges?: Edge[];
  children: ReactNode;
}

/** What every screen has: the background, the safe area and the notice bar. */
export function Frame({
  edges = ['top', 'left', 'right', 'bottom'],
  children,
}: FrameProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <Backdrop />
      <SafeAreaView edges={edges} style={styles.content}>
        {children}
      </SafeAreaView>
      {/* A sheet on iOS covers anything drawn at the root, so the screen in front draws the bar. */}
      {isFocused && <NoticeBar bottomInset={edges.includes('bottom') ? insets.bottom : 0} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  content: { ...column, flex: 1 },
}));
