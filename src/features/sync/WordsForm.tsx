import type { ReactElement } from 'react';
import { parseRecoveryWords } from '@/domain/sync/recoveryWords';
import { useApp } from '@/hooks/useApp';
import { JoinForm } from './JoinForm';

export function WordsForm({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <JoinForm
      introduction="Type your twelve words in order. What is on this device is kept, and joins the sync."
      field={{ label: 'Recovery words', autoCapitalize: 'none', multiline: true }}
      parse={parseRecoveryWords}
      action="Restore"
      onSubmit={useApp().join.restore}
      onDone={onDone}
    />
  );
}
