import type { ReactElement } from 'react';
import { parseInput } from '@/domain/text/input';
import { codeSchema } from '@/domain/sync/relayProtocol';
import { useApp } from '@/hooks/useApp';
import { JoinForm } from './JoinForm';

export function CodeForm({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <JoinForm
      introduction="On your other device, open Sync and tap Pair device. Both devices will end up with everything."
      field={{ label: 'Code', autoCapitalize: 'characters' }}
      parse={(typed) => parseInput(codeSchema, typed)}
      action="Pair"
      onSubmit={useApp().join.enterCode}
      onDone={onDone}
    />
  );
}
