import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { timeOfDayText } from '@/domain/time/timeText';
import { useApp } from '@/hooks/useApp';

interface JoinProgressProps {
  onDone: () => void;
  /** What to show while no pairing or restoring is under way. */
  children: ReactNode;
}

export function JoinProgress({ onDone, children }: JoinProgressProps): ReactNode {
  const { join, services } = useApp();
  const { step } = useStore(join);

  switch (step.name) {
    case 'idle':
      return children;
    case 'waiting':
      return (
        <TitledCard title="One moment">
          <Text color="mutedText">If you are pairing, keep Leeway open on both devices.</Text>
          <Button label="Cancel" kind="soft" onPress={onDone} />
        </TitledCard>
      );
    case 'showingCode':
      return (
        <TitledCard title="Your code">
          <LargeCharacters text={step.code} />
          <Text color="mutedText">
            On your other device, open Sync and tap Enter a code. It works once, until{' '}
            {timeOfDayText(step.expiresAt, services.hourCycle())}.
          </Text>
          <Button label="Cancel" kind="soft" onPress={onDone} />
        </TitledCard>
      );
    case 'comparing':
      return (
        <TitledCard title="Do both devices show this?">
          <LargeCharacters text={step.digits} />
          <Button label="They match" onPress={step.confirm} />
          <Button label="They are different" kind="plain" onPress={onDone} />
        </TitledCard>
      );
    case 'shared':
      return (
        <TitledCard title="Confirmed on this device">
          <Text color="mutedText">
            The other device joins once you have tapped They match there too.
          </Text>
          <Button label="Done" onPress={onDone} />
        </TitledCard>
      );
    case 'joined':
      return (
        <TitledCard title="This device has joined">
          {step.hadOtherWords && (
            <Text color="mutedText">
              The recovery words that it had before no longer apply. Keep those of the sync that it
              has joined.
            </Text>
          )}
          <Button label="Done" onPress={onDone} />
        </TitledCard>
      );
  }
}

/** Six characters in two groups. A screen reader says them one by one. */
function LargeCharacters({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="lead"
      centered
      selectable
      allowFontScaling={false}
      aria-label={Array.from(text).join(' ')}
      style={styles.large}
    >
      {`${text.slice(0, 3)} ${text.slice(3)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ large: { fontSize: 40, lineHeight: 64, letterSpacing: 3 } });
