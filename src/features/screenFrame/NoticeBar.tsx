import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { column, corner, PINNED_TEXT_SCALE, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { workedSec } from '@/domain/block/blockTime';
import { spanText, spellOutUnits } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { useShortcut } from '@/hooks/useShortcut';

/** The bar at the foot of the screen that offers Undo, or says that something did not happen. */
export function NoticeBar({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const { block, notices } = useApp();
  const live = useLiveBlock();
  const notice = useStore(notices, (state) => state.notice);
  const styles = useStyles();
  if (!notice && live?.state !== 'stopping') return null;

  function answerNotice(): void {
    notices.dismiss();
    notice?.undo?.();
  }

  return (
    <BottomSheet
      detached
      bottomInset={bottomInset + space.md}
      handleComponent={null}
      backgroundComponent={null}
      enableContentPanningGesture={false}
      accessible={false}
    >
      <BottomSheetView style={styles.rows}>
        {notice && (
          <NoticeRow
            text={notice.text}
            action={notice.undo ? 'Undo' : 'OK'}
            onPress={answerNotice}
          />
        )}
        {live?.state === 'stopping' && (
          <NoticeRow
            text={`Stopped after ${spanText(workedSec(live, live.endedAt))}`}
            action="Undo"
            onPress={block.undoStop}
          />
        )}
      </BottomSheetView>
    </BottomSheet>
  );
}

interface NoticeRowProps {
  text: string;
  action: string;
  onPress: () => unknown;
}

function NoticeRow({ text, action, onPress }: NoticeRowProps): ReactElement {
  const { display } = useApp().services;
  const styles = useStyles();

  useEffect(() => display.announce(spellOutUnits(text)), [display, text]);
  useShortcut('undo', onPress);

  return (
    <View style={styles.row}>
      <Text color="onBar" maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.text}>
        {text}
      </Text>
      <Tappable aria-label={action} onPress={onPress} style={styles.action}>
        <Text variant="label" color="onBar" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {action}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  rows: { gap: space.sm, paddingHorizontal: space.lg },
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: corner.lg,
    backgroundColor: colors.bar,
  },
  text: { flex: 1 },
  action: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
