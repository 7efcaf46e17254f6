import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { RowText } from '@/components/RowText';
import { REGULAR_CUE_CHOICES_MIN } from '@/domain/settings/settings';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

const CHOICES = [
  { value: null, label: 'Never' },
  ...REGULAR_CUE_CHOICES_MIN.map((value) => ({
    value,
    label: `${value} min`,
    spokenLabel: `Every ${value} minutes`,
  })),
];

export function RegularCueChoice({ detail }: { detail: string }): ReactElement {
  const { settings } = useApp();
  return (
    <Card>
      <RowText label="While I am over, cue me every" detail={detail} />
      <ChoiceChips
        choices={CHOICES}
        value={useSetting('regularCueMin')}
        onChange={(regularCueMin) => settings.change({ regularCueMin })}
      />
    </Card>
  );
}
