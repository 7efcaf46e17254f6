import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { FinishedCountdownRow } from './FinishedCountdownRow';
import { Footer } from './Footer';
import { Frame } from './Frame';
import { GrabBar } from './GrabBar';
import { TitleRow, underTitle } from './TitleRow';

interface SheetFrameProps {
  title: string;
  children: ReactNode;
}

export function SheetFrame({ title, children }: SheetFrameProps): ReactElement {
  return (
    <Frame>
      <GrabBar />
      <TitleRow
        title={title}
        action={<IconButton label="Close" icon="close" onPress={router.back} />}
      />
      <FinishedCountdownRow style={underTitle} />
      <View style={styles.content}>{children}</View>
      <Footer />
    </Frame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
