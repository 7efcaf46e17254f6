import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { useColors } from '@/components/useColors';
import { Wrap } from '@/components/Wrap';
import {
  countdownState,
  ringAgainLabel,
  ringsAt,
  type Countdown,
} from '@/domain/countdown/countdown';
import type { Instant } from '@/domain/time/time';
import { agoText, timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

export function FinishedCard({
  countdown,
  now,
}: {
  countdown: Countdown;
  now: Instant;
}): ReactElement {
  const { countdowns, services } = useApp();
  const again = ringAgainLabel(useSetting('ringAgainMin'));
  const { id, name } = countdown;
  return (
    <Card style={{ backgroundColor: useColors().accentSoft }}>
      <RowText label={name} detail={`Finished ${agoText(countdown.endsAt, now)}`} />
      {countdownState(countdown, now) === 'snoozed' && (
        <Text variant="caption">
          Rings again at {timeOfDayText(ringsAt(countdown), services.hourCycle())}
        </Text>
      )}
      <Wrap>
        <Chip
          label={again}
          spokenLabel={`${again}: ${name}`}
          onPress={() => countdowns.ringAgain(id)}
        />
        <Chip
          label="I've got it"
          spokenLabel={`I've got it: ${name}`}
          onPress={() => countdowns.dismiss(id)}
        />
      </Wrap>
    </Card>
  );
}
