import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { corner, MIN_TARGET, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { spellOutUnits } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import type { BarRow } from './useBarRows';

export const BAR_HEIGHT = MIN_TARGET + 2 * space.sm;

/** A bottom sheet lies over its parent, so it is given a parent of its own size and covers nothing. */
export function NoticeBar({ rows }: { rows: BarRow[] }): ReactElement {
  const [height, setHeight] = useState(BAR_HEIGHT);
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={{ height }}>
      <BottomSheet
        handleComponent={null}
        backgroundComponent={null}
        enableContentPanningGesture={false}
        accessible={false}
      >
        <BottomSheetView
          style={styles.rows}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {rows.map((row) => (
            <NoticeRow key={row.action} {...row} />
          ))}
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function NoticeRow({ text, action, onPress, onGiveUp }: BarRow): ReactElement {
  const { display } = useApp().services;
  const styles = useStyles();

  useEffect(() => display.announce(spellOutUnits(text)), [display, text]);

  return (
    <View style={styles.row}>
      <Text color="onBar" numberOfLines={action === 'Undo' ? 2 : undefined} style={styles.text}>
        {text}
      </Text>
      <Tappable aria-label={action} onPress={onPress} style={styles.action}>
        <Text variant="label" color="onBar">
          {action}
        </Text>
      </Tappable>
      {onGiveUp && <IconButton label="Do not undo" icon="close" onPress={onGiveUp} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  rows: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: corner.lg,
    backgroundColor: colors.bar,
  },
  text: { flex: 1, minWidth: 0 },
  action: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
