import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

export function BlockSettings(): ReactElement {
  const { settings } = useApp();
  return (
    <Section title="Blocks">
      <Card>
        <Text variant="caption" color="mutedText">
          A block is one stretch of work, from Start to Stop.
        </Text>
        <SwitchRow
          label="Runway"
          detail="After Start, show the first move and wait until you are ready."
          value={useSetting('runway')}
          onChange={(runway) => settings.change({ runway })}
        />
        <SwitchRow
          label="Show seconds"
          detail="When off, times move once a minute."
          value={useSetting('showSeconds')}
          onChange={(showSeconds) => settings.change({ showSeconds })}
        />
      </Card>
    </Section>
  );
}
