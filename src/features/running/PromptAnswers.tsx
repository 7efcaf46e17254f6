import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { plannedEnd } from '@/domain/block/blockTime';
import { isOver, promptFor, questionAt } from '@/domain/block/runningOver';
import { useApp } from '@/hooks/useApp';
import { useIsRepeating } from '@/hooks/useIsRepeating';
import { useTimeAt } from '@/hooks/useTimeAt';
import { CueMe } from './CueMe';

/** The buttons above Stop: Silence while a cue repeats, and otherwise the answers to `promptFor`. */
export function PromptAnswers({ block }: { block: LiveBlock }): ReactElement | null {
  const app = useApp();
  const isRepeating = useIsRepeating();
  const now = useTimeAt(plannedEnd(block), questionAt(block));
  const askForEnd = (): void => router.navigate(`/stopped-at/${block.id}`);
  const prompt = promptFor(block, now);
  const stoppedEarlier = <Chip label="I stopped earlier…" onPress={askForEnd} />;

  if (isRepeating) {
    return (
      <Answers>
        <Chip label="Silence" icon="volume-mute-outline" onPress={app.cues.silence} />
        {isOver(block, now) && <CueMe block={block} />}
        {prompt === 'stoppedEarlier' && stoppedEarlier}
      </Answers>
    );
  }
  switch (prompt) {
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
      return (
        <Answers to="That is two minutes. You can stop here.">
          <Chip label="Go on for…" onPress={() => router.navigate('/go-on')} />
          <CueMe block={block} />
        </Answers>
      );
    case 'cueMe':
      return (
        <Answers>
          <CueMe block={block} />
        </Answers>
      );
    case 'stoppedEarlier':
      return <Answers>{stoppedEarlier}</Answers>;
    case null:
      return null;
  }
}

function Answers({ to, children }: { to?: string; children: ReactNode }): ReactElement {
  return (
    <>
      {to !== undefined && <Text centered>{to}</Text>}
      <View style={styles.answers}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
