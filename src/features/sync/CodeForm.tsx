import type { ReactElement } from 'react';
import type { Parsed } from '@/domain/text/input';
import { codeSchema } from '@/domain/sync/relayProtocol';
import { useApp } from '@/hooks/useApp';
import { JoinForm } from './JoinForm';

function parseCode(typed: string): Parsed<string> {
  const { data: code } = codeSchema.safeParse(typed);
  return code
    ? { ok: true, value: code }
    : { ok: false, message: 'A code has six letters and digits.' };
}

export function CodeForm({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <JoinForm
      introduction="On your other device, open Sync and tap Pair device. Both devices will end up with everything."
      field={{ label: 'Code', autoCapitalize: 'characters' }}
      parse={parseCode}
      action="Pair"
      onSubmit={useApp().join.enterCode}
      onDone={onDone}
    />
  );
}
