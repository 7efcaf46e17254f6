import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CuesOffNotice } from '@/features/cues/CuesOffNotice';
import { useApp } from '@/hooks/useApp';
import { ActiveCountdowns } from './ActiveCountdowns';
import { SavedTimers } from './SavedTimers';
import { SheetPage } from './SheetPage';

export function CountdownList({ onNew }: { onNew: () => void }): ReactElement {
  const { countdowns, savedTimers } = useApp();
  const { active } = useStore(countdowns);
  const { saved } = useStore(savedTimers);
  return (
    <SheetPage title="Keep an eye on" buttons={<Button label="New" icon="add" onPress={onNew} />}>
      {saved.length > 0 && <SavedTimers saved={saved} />}
      {active.length > 0 && <ActiveCountdowns active={active} />}
      {saved.length === 0 && active.length === 0 && (
        <EmptyState
          icon="hourglass-outline"
          title="No countdowns yet"
          detail="A countdown is for cooking, washing and the like. It is not a task, and stays out of History."
        />
      )}
      <CuesOffNotice isCueSet={active.length > 0} />
    </SheetPage>
  );
}
