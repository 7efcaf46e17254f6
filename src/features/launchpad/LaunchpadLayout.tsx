import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/components/theme';
import { CuesOffLine } from '@/features/cues/CuesOffLine';
import { TimeCueRow } from '@/features/cues/TimeCueRow';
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
      <Body style={styles.body}>
        <TimeCueRow>
          <CuesOffLine />
        </TimeCueRow>
        {children}
      </Body>
      <TabFooter>
        {aboveButtons}
        <View style={styles.buttons}>{buttons}</View>
      </TabFooter>
    </>
  );
}

/** The main button, and the part between the task and the buttons. */
export const launchpadStyles = StyleSheet.create({
  mainButton: { flex: 1, paddingHorizontal: space.sm },
  // From the top and not centred, so that the chips stay put when the undo bar comes and goes.
  middle: { flexGrow: 1, gap: space.md, paddingTop: space.md },
});

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, paddingBottom: space.sm },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
