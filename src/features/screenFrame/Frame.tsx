import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { column } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { Backdrop } from './Backdrop';

interface FrameProps {
  /** Where the screen meets the edge of the device, and not a tab bar. By default, on all sides. */
  edges?: Edge[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What every screen has: the background and the safe area. */
export function Frame({ edges, style, children }: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <Backdrop />
      <SafeAreaView edges={edges} style={[styles.content, style]}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  content: { ...column, flex: 1 },
}));
