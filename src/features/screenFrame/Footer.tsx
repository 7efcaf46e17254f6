import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedText } from '@/components/PinnedText';
import { space } from '@/components/theme';
import { NoticeBar } from './NoticeBar';
import { useMessageRow, useSilenceRow, useUndoRow } from './useBarRows';

interface FooterProps {
  /** The screen's main buttons. */
  children?: ReactNode;
  /** The height of what lies between the footer and the safe area's lower edge, such as a tab bar. */
  heightBelow?: number;
  risesWithKeyboard?: boolean;
  /** For a screen that offers Silence itself. */
  withoutSilence?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The foot of every screen: the notice bar above the screen's buttons, both clear of the keyboard. */
export function Footer({
  children,
  heightBelow = 0,
  risesWithKeyboard = true,
  withoutSilence,
  style,
}: FooterProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const silenceRow = useSilenceRow();
  const rows = [withoutSilence ? null : silenceRow, useMessageRow(), useUndoRow()].filter(
    (row) => row !== null,
  );
  // A sheet on iOS covers anything drawn at the root, so the screen in front draws the bar.
  const hasBar = useIsFocused() && rows.length > 0;
  if (!hasBar && !children) return null;

  return (
    <KeyboardStickyView
      enabled={risesWithKeyboard}
      offset={{ opened: insets.bottom + heightBelow }}
      style={[styles.footer, style]}
    >
      <PinnedText>
        {hasBar && <NoticeBar rows={rows} />}
        {children}
      </PinnedText>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
