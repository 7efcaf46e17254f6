import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { PinnedText } from '@/components/PinnedText';
import { space } from '@/components/theme';
import { CountdownsButton } from '@/features/countdowns/CountdownsButton';
import { FinishedCountdownRow } from '@/features/screenFrame/FinishedCountdownRow';
import { BackToLaunchpad } from '@/features/screenFrame/BackToLaunchpad';
import { Frame } from '@/features/screenFrame/Frame';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { Running } from './Running';
import { Runway } from './Runway';
import { useLockScreenStop } from './useLockScreenStop';

export function BlockScreen(): ReactElement {
  const live = useLiveBlock();
  useLockScreenStop();
  if (!live) return <BackToLaunchpad />;
  return (
    <Frame style={live.state !== 'runway' && styles.fullWidth}>
      <View style={styles.header}>
        <IconButton label="Minimise" icon="chevron-down" onPress={router.back} />
        {/* In place of the button, so that a countdown's finish moves nothing else. */}
        <PinnedText>
          <FinishedCountdownRow otherwise={<CountdownsButton />} style={styles.finished} />
        </PinnedText>
      </View>
      {live.state === 'runway' ? <Runway block={live} /> : <Running block={live} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  fullWidth: { maxWidth: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  finished: { flexShrink: 1 },
});
