import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CONTROL_HEIGHT, space } from '@/components/theme';
import { Footer } from '@/features/screenFrame/Footer';
import { BAR_HEIGHT } from '@/features/screenFrame/NoticeBar';
import { useApp } from '@/hooks/useApp';
import { useIsShort } from '@/hooks/useIsShort';

/** After Stop, the undo bar takes the buttons' place. The footer keeps its height, so nothing moves. */
export function RunningFooter({ isStopping }: { isStopping: boolean }): ReactElement {
  const { block } = useApp();
  const isShort = useIsShort();
  const minHeight = (isShort ? BAR_HEIGHT : 2 * CONTROL_HEIGHT) + space.lg;
  return (
    <Footer withoutSilence style={[styles.footer, { minHeight }]}>
      {!isStopping && (
        <View style={[styles.buttons, isShort && styles.inOneRow]}>
          <Button
            label="Cues and length"
            kind="plain"
            icon={isShort ? undefined : 'options-outline'}
            onPress={() => router.navigate('/cues-and-length')}
            style={styles.cues}
          />
          <Button
            label="Stop"
            kind="soft"
            icon="stop"
            onPress={block.stop}
            style={!isShort && styles.stop}
          />
        </View>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'flex-end' },
  buttons: { alignItems: 'center', justifyContent: 'center' },
  inOneRow: { flexDirection: 'row', gap: space.sm },
  cues: { flexShrink: 1, paddingHorizontal: space.xs, paddingVertical: 0 },
  stop: { minWidth: 160 },
});
