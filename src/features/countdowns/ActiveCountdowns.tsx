import { useCallback, type ReactElement } from 'react';
import { Section } from '@/components/Section';
import { countsFrom } from '@/domain/block/blockTime';
import { countdownState, type Countdown } from '@/domain/countdown/countdown';
import { nextStepAfter, SECOND_MS, type Instant } from '@/domain/time/time';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { useTime } from '@/hooks/useTime';
import { CountingCard } from './CountingCard';
import { FinishedCard } from './FinishedCard';

export function ActiveCountdowns({ active }: { active: Countdown[] }): ReactElement {
  const block = useLiveBlock();
  const newestStart = Math.max(...active.map((countdown) => countdown.startsAt));
  // All tick together, on the block's second if there is one, so they add no wake-up to it.
  const nextSecond = useCallback(
    (now: Instant) => nextStepAfter(now, block ? countsFrom(block, now) : newestStart, SECOND_MS),
    [block, newestStart],
  );
  const now = useTime(nextSecond);

  return (
    <Section title="Countdowns">
      {active.map((countdown) =>
        countdownState(countdown, now) === 'scheduled' ? (
          <CountingCard key={countdown.id} countdown={countdown} now={now} />
        ) : (
          <FinishedCard key={countdown.id} countdown={countdown} now={now} />
        ),
      )}
    </Section>
  );
}
