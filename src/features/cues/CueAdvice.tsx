import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useApp } from '@/hooks/useApp';

const THINGS_TO_TRY = [
  'Turn the ringer volume up, or turn silent mode off. A cue never overrides either.',
  'Check that vibration is on, and that Do Not Disturb lets Leeway through.',
  'If headphones or a watch are connected, the cue may have gone there.',
  'Choose a higher level above, and test again.',
];

export function CueAdvice(): ReactElement {
  const { cueConsent } = useApp().services;
  return (
    <>
      <Text role="heading" variant="label">
        Things to try
      </Text>
      {THINGS_TO_TRY.map((thing) => (
        <Text key={thing} color="mutedText">
          {thing}
        </Text>
      ))}
      <Chip label="Check system settings" onPress={cueConsent.openSystemSettings} />
    </>
  );
}
