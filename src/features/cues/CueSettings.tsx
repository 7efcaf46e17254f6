import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { RadioRow } from '@/components/RadioRow';
import { RowText } from '@/components/RowText';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import type { CueLevel } from '@/domain/cue/cue';
import {
  EARLY_BUZZ_LEAD_MIN,
  EARLY_BUZZ_LEAST_PLAN_MIN,
  REGULAR_CUES_REST_AFTER_HOURS,
} from '@/domain/cuePlan/blockCues';
import { RING_AGAIN_CHOICES_MIN } from '@/domain/settings/settings';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { RegularCueChoice } from './RegularCueChoice';
import { SelfTest } from './SelfTest';

const LEVELS: { level: CueLevel; name: string; detail: string }[] = [
  { level: 1, name: 'Quiet buzz', detail: 'One vibration, with no sound.' },
  { level: 2, name: 'Soft tone', detail: 'A buzz and one low, gentle note.' },
  { level: 3, name: 'Clear chime', detail: 'A brighter chime, once.' },
  { level: 4, name: 'Repeating chime', detail: 'That chime every 30 seconds, until you answer.' },
];

const GAPS = RING_AGAIN_CHOICES_MIN.map((value) => ({ value, label: `${value} min` }));

export function CueSettings(): ReactElement {
  const { cues, settings } = useApp();
  const ceiling = useSetting('cueCeiling');
  const ringAgainMin = useSetting('ringAgainMin');
  return (
    <Section title="Cues">
      <Card>
        <RowText
          label="Cue ceiling"
          detail="A cue is a buzz or a sound. This is the loudest that a block’s cue may be."
        />
        {LEVELS.map(({ level, name, detail }) => (
          <RadioRow
            key={level}
            label={`${level} · ${name}`}
            detail={detail}
            checked={level === ceiling}
            onPress={() => cues.changeCeiling(level)}
          />
        ))}
        <SelfTest />
      </Card>
      <Card>
        <SwitchRow
          label="Buzz before the end"
          detail={`One quiet buzz ${EARLY_BUZZ_LEAD_MIN} minutes before the end of a plan of ${EARLY_BUZZ_LEAST_PLAN_MIN} minutes or more.`}
          value={useSetting('earlyBuzz')}
          onChange={(earlyBuzz) => settings.change({ earlyBuzz })}
        />
      </Card>
      <RegularCueChoice
        detail={`They stop after ${REGULAR_CUES_REST_AFTER_HOURS} hours with no answer from you.`}
      />
      <Card>
        <RowText
          label="Ring-again gap"
          detail="How long until the next cue, when you ask for one."
        />
        <ChoiceChips
          choices={GAPS}
          value={ringAgainMin}
          onChange={(gap) => settings.change({ ringAgainMin: gap })}
        />
      </Card>
    </Section>
  );
}
