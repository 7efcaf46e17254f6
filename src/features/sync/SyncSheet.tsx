import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { Body } from '@/features/screenFrame/Body';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { CodeForm } from './CodeForm';
import { JoinProgress } from './JoinProgress';
import { RecoveryWords } from './RecoveryWords';
import { SyncOff } from './SyncOff';
import { SyncOn } from './SyncOn';
import { WordsForm } from './WordsForm';

export function SyncSheet(): ReactElement {
  const { join, services } = useApp();

  useEffect(() => join.reset, [join]);

  return (
    <SheetFrame title="Sync">
      <Body>
        {services.relay ? (
          <SyncPages />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            title="Sync is off"
            detail="This build of Leeway has no relay to sync through. Export and import can still move your archive."
          />
        )}
      </Body>
    </SheetFrame>
  );
}

type Form = 'newWords' | 'code' | 'words';

function SyncPages(): ReactElement {
  const { join, sync } = useApp();
  const membership = useStore(sync, (state) => state.membership);
  const [form, setForm] = useState<Form | null>(null);

  function goBack(): void {
    join.reset();
    setForm(null);
  }

  function openForm(name: Form): void {
    join.reset();
    setForm(name);
  }

  if (form === 'newWords') return <RecoveryWords onDone={goBack} />;
  if (form === 'code') return <CodeForm onDone={goBack} />;
  if (form === 'words') return <WordsForm onDone={goBack} />;
  return (
    <JoinProgress onDone={goBack}>
      {membership ? (
        <SyncOn lastSyncedAt={membership.lastSyncedAt} />
      ) : (
        <SyncOff onTurnOn={() => openForm('newWords')} />
      )}
      <Section title={membership ? 'Join a different sync' : 'Already syncing elsewhere?'}>
        <Button label="Enter a code" kind="soft" onPress={() => openForm('code')} />
        <Button label="Restore from words" kind="soft" onPress={() => openForm('words')} />
      </Section>
    </JoinProgress>
  );
}
