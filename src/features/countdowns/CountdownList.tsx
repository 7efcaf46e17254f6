import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CuesOffNotice } from '@/features/cues/CuesOffNotice';
import { useApp } from '@/hooks/useApp';
import { ActiveCountdowns } from './ActiveCountdowns';
import { SavedTimers } from './SavedTimers';

export function CountdownList({ onNew }: { onNew: () => void }): ReactElement {
  const { countdowns, savedTimers } = useApp();
  const { active } = useStore(countdowns);
  const { saved } = useStore(savedTimers);
  return (
    <>
      {saved.length > 0 && <SavedTimers saved={saved} />}
      {active.length > 0 && <ActiveCountdowns active={active} />}
      {saved.length === 0 && active.length === 0 && (
        <EmptyState
          icon="hourglass-outline"
          title="Nothing to watch"
          detail="Countdowns are for the pasta and the washing. They are not tasks, and stay out of History."
        />
      )}
      <CuesOffNotice isCueSet={active.length > 0} />
      <Button label="New" icon="add" onPress={onNew} />
    </>
  );
}
