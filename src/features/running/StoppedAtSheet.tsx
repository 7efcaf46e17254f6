import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Instant } from '@/domain/time/time';
import { EndTimeForm } from '@/features/history/EndTimeForm';
import { Body } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { useRecord } from '@/hooks/useRecord';

/** It goes on working if the block ends while it is open. */
export function StoppedAtSheet(): ReactElement {
  const { block, history } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useRecord(history.observeBlock, id);
  const [isLeaving, setIsLeaving] = useState(false);
  if (found === null || isLeaving) return <CloseSheet />;

  async function stopAt(endedAt: Instant): Promise<void> {
    setIsLeaving(await block.stopAt(id, endedAt));
  }

  return (
    <SheetFrame title="I stopped…">
      <Body>
        {found && <EndTimeForm {...found} onSubmit={stopAt} onCancel={() => setIsLeaving(true)} />}
      </Body>
    </SheetFrame>
  );
}
