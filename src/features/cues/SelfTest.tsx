import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Wrap } from '@/components/Wrap';
import type { Instant } from '@/domain/time/time';
import { useApp } from '@/hooks/useApp';
import { useTimeAt } from '@/hooks/useTimeAt';
import { CueAdvice } from './CueAdvice';
import { CuesOffNotice } from './CuesOffNotice';

/** Android sets no alarm less than five seconds ahead. */
const AT_ONCE_SEC = Platform.OS === 'android' ? 5 : 1;
const TIME_TO_LOCK_SEC = 10;

export function SelfTest(): ReactElement {
  const { cues } = useApp();
  const cueAt = useStore(cues, (state) => state.selfTestAt);
  const [lastAnswer, setLastAnswer] = useState<'yes' | 'no' | null>(null);

  function test(delaySec: number): void {
    setLastAnswer(null);
    void cues.startSelfTest(delaySec);
  }

  function answer(given: 'yes' | 'no'): void {
    setLastAnswer(given);
    cues.endSelfTest();
  }

  return (
    <>
      <Button label="Test my cue" kind="soft" onPress={() => test(AT_ONCE_SEC)} />
      {cueAt !== null && <Question cueAt={cueAt} onAnswer={answer} />}
      {lastAnswer === 'yes' && (
        <>
          <Text color="mutedText">
            Good. To be sure of it in a pocket too, ask for another and lock the screen.
          </Text>
          <Chip
            label={`Test again in ${TIME_TO_LOCK_SEC} seconds`}
            onPress={() => test(TIME_TO_LOCK_SEC)}
          />
        </>
      )}
      {lastAnswer === 'no' && <CueAdvice />}
      <CuesOffNotice isCueSet={cueAt !== null} />
    </>
  );
}

interface QuestionProps {
  cueAt: Instant;
  onAnswer: (answer: 'yes' | 'no') => void;
}

function Question({ cueAt, onAnswer }: QuestionProps): ReactElement {
  const now = useTimeAt(cueAt);
  const hasSounded = now >= cueAt;
  return (
    <Wrap centered>
      <Text variant="label" aria-live="polite">
        {hasSounded ? 'Did it reach you?' : 'Your cue is on its way.'}
      </Text>
      {hasSounded && (
        <Wrap>
          <Chip label="Yes" onPress={() => onAnswer('yes')} />
          <Chip label="No" onPress={() => onAnswer('no')} />
        </Wrap>
      )}
    </Wrap>
  );
}
