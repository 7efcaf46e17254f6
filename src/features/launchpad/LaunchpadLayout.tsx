import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/components/theme';
import { Body } from '@/features/screenFrame/Body';
import { TabFooter } from '@/features/screenFrame/TabFrame';

interface LaunchpadLayoutProps {
  buttons: ReactNode;
  /** Stays in sight with the buttons, however the rest is scrolled. */
  aboveButtons?: ReactNode;
  children: ReactNode;
}

export function LaunchpadLayout({
  buttons,
  aboveButtons,
  children,
}: LaunchpadLayoutProps): ReactElement {
  return (
    <>
      <Body style={styles.body}>{children}</Body>
      <TabFooter>
        {aboveButtons}
        <View style={styles.buttons}>{buttons}</View>
      </TabFooter>
    </>
  );
}

export const mainButtonStyle = { flex: 1, paddingHorizontal: space.sm };

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, paddingBottom: space.xs },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
