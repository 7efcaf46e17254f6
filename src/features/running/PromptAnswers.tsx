import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Wrap } from '@/components/Wrap';
import type { LiveBlock } from '@/domain/block/block';
import { cueAgainLabel } from '@/domain/block/blockCues';
import { plannedEnd } from '@/domain/block/blockTime';
import type { Prompt } from '@/domain/block/runningOver';
import { timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

interface PromptAnswersProps {
  block: LiveBlock;
  prompt: Prompt;
}

export function PromptAnswers({ block, prompt }: PromptAnswersProps): ReactElement {
  const app = useApp();
  const { cueAgain, keepGoing, stopAt } = app.block;
  const ringAgainMin = useSetting('ringAgainMin');

  switch (prompt.kind) {
    case 'offerCue':
    case 'keepGoing':
      return (
        <Wrap centered>
          {prompt.kind === 'keepGoing' && <Chip label="Keep going" onPress={keepGoing} />}
          <Chip
            label={cueAgainLabel(ringAgainMin)}
            icon="notifications-outline"
            onPress={cueAgain}
          />
        </Wrap>
      );
    case 'nextCue':
      return (
        <Wrap centered>
          <Text>Next cue {timeOfDayText(prompt.at, app.services.hourCycle())}</Text>
          <Chip label="Cancel" spokenLabel="Cancel the next cue" onPress={keepGoing} />
        </Wrap>
      );
    case 'stillGoing':
      return (
        <>
          <Text centered>Still going?</Text>
          <Wrap centered>
            <Chip label="Still going" onPress={keepGoing} />
            <Chip label="I stopped at…" onPress={() => router.navigate('/stopped-at')} />
            <Chip label="I stopped at the planned end" onPress={() => stopAt(plannedEnd(block))} />
          </Wrap>
        </>
      );
  }
}
