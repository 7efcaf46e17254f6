import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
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
  const placed = useRecord(history.observeBlock, id);
  if (placed === null) return <CloseSheet />;

  async function stopAt(endedAt: Instant): Promise<void> {
    if (await block.stopAt(id, endedAt)) router.back();
  }

  return (
    <SheetFrame title="I stopped…">
      <Body>{placed && <EndTimeForm {...placed} onSubmit={stopAt} onCancel={router.back} />}</Body>
    </SheetFrame>
  );
}
