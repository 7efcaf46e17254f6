import BottomSheet from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '@/components/Tappable';
import { column, corner } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { GrabBar } from '@/features/screenFrame/GrabBar';
import { CountdownList } from './CountdownList';
import { NewCountdownForm } from './NewCountdownForm';

const SNAP_POINTS = ['92%'];

/** A route of its own, so that while it is closed it is not mounted at all. */
export function CountdownsSheet(): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  // While the form is open, a stray tap or swipe does not close the sheet on what was typed.
  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Tappable
        aria-label="Close"
        aria-hidden
        disabled={isCreating}
        onPress={router.back}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.column}>
        <BottomSheet
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose={!isCreating}
          topInset={insets.top}
          accessible={false}
          onClose={router.back}
          backgroundStyle={styles.sheet}
          handleComponent={GrabBar}
          keyboardBehavior="extend"
        >
          {isCreating ? (
            <NewCountdownForm onDone={() => setIsCreating(false)} />
          ) : (
            <CountdownList onNew={() => setIsCreating(true)} />
          )}
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { ...column, flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: colors.background,
  },
}));
