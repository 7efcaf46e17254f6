import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { RadioRow } from '@/components/RadioRow';
import { RowText } from '@/components/RowText';
import { Section } from '@/components/Section';
import type { CueLevel } from '@/domain/cue/cue';
import { RING_AGAIN_CHOICES_MIN } from '@/domain/settings/settings';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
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
        <RowText label="Cue ceiling" detail="No cue for a block goes above this." />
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
