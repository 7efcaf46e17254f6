import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useApp } from '@/hooks/useApp';

const LABEL = 'Keep an eye on';

/** Beyond this text size the label would take a header row to itself. */
const MAX_FONT_SCALE = 1.3;

export function CountdownsButton(): ReactElement {
  const count = useStore(useApp().countdowns, (state) => state.active.length);
  const { fontScale } = useWindowDimensions();
  const open = (): void => router.navigate('/countdowns');
  if (fontScale > MAX_FONT_SCALE)
    return <IconButton label={LABEL} icon="hourglass-outline" onPress={open} />;
  return (
    <Chip
      label={count > 0 ? `${LABEL} ${count}` : LABEL}
      spokenLabel={LABEL}
      icon="hourglass-outline"
      onPress={open}
    />
  );
}
