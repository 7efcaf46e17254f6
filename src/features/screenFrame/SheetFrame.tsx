import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { FinishedCountdownRow } from './FinishedCountdownRow';
import { Footer } from './Footer';
import { Frame } from './Frame';
import { TitleRow, underTitle } from './TitleRow';

interface SheetFrameProps {
  title: string;
  children: ReactNode;
}

export function SheetFrame({ title, children }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Frame>
      <View style={styles.grabBar} />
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

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1 },
  grabBar: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: corner.sm,
    backgroundColor: colors.line,
  },
}));
