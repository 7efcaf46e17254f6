import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Wrap } from '@/components/Wrap';
import type { LiveBlock } from '@/domain/block/block';
import { plannedEnd } from '@/domain/block/blockTime';
import { isOver, promptFor, questionAt } from '@/domain/block/runningOver';
import { useApp } from '@/hooks/useApp';
import { useIsRepeating } from '@/hooks/useIsRepeating';
import { useTimeAt } from '@/hooks/useTimeAt';
import { CueMe } from './CueMe';

/** The first that applies of Silence, the question, the door and "Cue me". */
export function PromptAnswers({ block }: { block: LiveBlock }): ReactElement | null {
  const app = useApp();
  const isRepeating = useIsRepeating();
  const now = useTimeAt(plannedEnd(block), questionAt(block));
  const askForEnd = (): void => router.navigate('/stopped-at');

  if (isRepeating) {
    return (
      <Answers>
        <Chip label="Silence" icon="volume-mute-outline" onPress={app.cues.silence} />
        {isOver(block, now) && <CueMe block={block} />}
      </Answers>
    );
  }
  switch (promptFor(block, now)) {
    case 'question':
      return (
        <Answers to="Are you still working?">
          <Chip
            label="Yes"
            spokenLabel="Yes, I am still working"
            onPress={app.block.confirmStillWorking}
          />
          <Chip label="No, I stopped…" onPress={askForEnd} />
        </Answers>
      );
    case 'door':
    case 'cueMe':
      return (
        <Answers>
          <CueMe block={block} />
        </Answers>
      );
    case 'stoppedEarlier':
    case null:
      return null;
  }
}

function Answers({ to, children }: { to?: string; children: ReactNode }): ReactElement {
  return (
    <>
      {to !== undefined && <Text centered>{to}</Text>}
      <Wrap centered>{children}</Wrap>
    </>
  );
}
