import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { rowStyle } from '@/components/RowText';
import { Text } from '@/components/Text';
import { comingAt } from '@/domain/cue/repeatableCue';
import { timeCueText } from '@/domain/cuePlan/timeOfDayCues';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { useTimeAt } from '@/hooks/useTimeAt';
import { useToday } from '@/hooks/useToday';

/** The "Cue me at" that is set, with its Cancel and `children` under its time. Nothing if none is. */
export function TimeCueRow({ children }: { children?: ReactElement }): ReactElement | null {
  const { cues, services } = useApp();
  const timeCue = useSetting('timeCue');
  const at = comingAt(timeCue, useTimeAt(timeCue?.at ?? null));
  const today = useToday();
  if (at === null) return null;

  const text = timeCueText(at, today, services.hourCycle());
  return (
    <View style={rowStyle}>
      <Icon name="notifications-outline" color="mutedText" size={20} />
      <View style={styles.text}>
        <Text variant="label" aria-live="polite">
          {text}
        </Text>
        {children}
      </View>
      <Chip label="Cancel" spokenLabel={`Cancel: ${text}`} onPress={cues.cancelTimeCue} />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
