import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChoiceChips } from '@/components/ChoiceChips';
import { RowText } from '@/components/RowText';
import { Section } from '@/components/Section';
import { Wrap } from '@/components/Wrap';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

const THEME_CHOICES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function LookSettings(): ReactElement {
  const { settings, photo } = useApp();
  const hasPhoto = useSetting('bgPhotoName') !== null;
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
      <Card>
        <RowText label="Background photo" detail="It is dimmed, so that text stays easy to read." />
        <Wrap>
          <Chip
            label={hasPhoto ? 'Choose another' : 'Choose a photo'}
            icon="image-outline"
            onPress={photo.choose}
          />
          {hasPhoto && <Chip label="Remove photo" onPress={photo.remove} />}
        </Wrap>
      </Card>
    </Section>
  );
}
