import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { RowText } from '@/components/RowText';
import { Section } from '@/components/Section';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

const THEME_CHOICES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function LookSettings(): ReactElement {
  const { settings } = useApp();
  return (
    <Section title="Appearance">
      <Card>
        <RowText label="Theme" />
        <ChoiceChips
          choices={THEME_CHOICES}
          value={useSetting('theme')}
          onChange={(theme) => settings.change({ theme })}
        />
      </Card>
    </Section>
  );
}
