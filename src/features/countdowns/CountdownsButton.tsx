import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { HeaderButton } from '@/features/screenFrame/HeaderButton';
import { useApp } from '@/hooks/useApp';

const LABEL = 'Keep an eye on';

export function CountdownsButton(): ReactElement {
  const count = useStore(useApp().countdowns, (state) => state.active.length);
  return (
    <HeaderButton
      label={count > 0 ? `${LABEL} · ${count}` : LABEL}
      spokenLabel={LABEL}
      icon="hourglass-outline"
      onPress={() => router.navigate('/countdowns')}
    />
  );
}
