import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { space } from '@/components/theme';
import { bodyPadding } from '@/features/screenFrame/Body';
import { Footer } from '@/features/screenFrame/Footer';
import { TitleRow } from '@/features/screenFrame/TitleRow';

interface SheetPageProps {
  title: string;
  buttons: ReactNode;
  scrollRef?: Ref<BottomSheetScrollViewMethods>;
  children: ReactNode;
}

/** One page of the Countdowns sheet, which keeps clear of the keyboard by itself. */
export function SheetPage({ title, buttons, scrollRef, children }: SheetPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <TitleRow
        title={title}
        action={<IconButton label="Close" icon="close" onPress={router.back} />}
      />
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children}</View>
      </BottomSheetScrollView>
      <Footer risesWithKeyboard={false} style={{ marginBottom: insets.bottom }}>
        {buttons}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ content: { ...bodyPadding, gap: space.md } });
