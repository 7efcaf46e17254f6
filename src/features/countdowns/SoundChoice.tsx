import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RadioRow } from '@/components/RadioRow';
import { rowStyle, RowText } from '@/components/RowText';
import { space } from '@/components/theme';
import type { CueSound } from '@/domain/cue/cue';
import { useApp } from '@/hooks/useApp';

const CHOICES: { sound: CueSound; label: string }[] = [
  { sound: 'softTone', label: 'Soft tone' },
  { sound: 'clearChime', label: 'Clear chime' },
  { sound: 'buzz', label: 'Buzz only' },
];

interface SoundChoiceProps {
  value: CueSound;
  onChange: (sound: CueSound) => void;
}

export function SoundChoice({ value, onChange }: SoundChoiceProps): ReactElement {
  const { cuePlayer } = useApp().services;
  return (
    <Card style={styles.card}>
      <RowText
        label="Sound"
        detail="A sound is an alarm, which rings even in silent mode. Buzz only is a quiet notification."
      />
      {CHOICES.map(({ sound, label }) => (
        <View key={sound} style={rowStyle}>
          <View style={styles.choice}>
            <RadioRow label={label} checked={sound === value} onPress={() => onChange(sound)} />
          </View>
          <IconButton
            label={`Try ${label}`}
            icon="play-outline"
            onPress={() => cuePlayer.play(sound)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm }, choice: { flex: 1 } });
