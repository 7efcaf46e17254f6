import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { space } from '@/components/theme';
import { ENDING_LABELS } from '@/domain/block/ending';
import { countEndings, dayOf } from '@/domain/block/history';
import { dayText } from '@/domain/time/timeText';
import { bodyPadding } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useToday';
import { OutcomeCard } from './OutcomeCard';

/** The only place where endings are counted. */
export function DaySheet(): ReactElement {
  const { history } = useApp();
  const day = Number(useLocalSearchParams<{ day: string }>().day);
  const { items } = useStore(history);
  const blocks = items.filter((block) => dayOf(block) === day);
  const today = useToday();

  // Again after each change, since a newer block can push the day's last off the loaded pages.
  useEffect(() => void history.loadBackTo(day), [history, day, items]);

  if (blocks.length === 0) return <CloseSheet />;
  return (
    <SheetFrame title={dayText(day, today)}>
      <FlatList
        data={blocks}
        renderItem={({ item }) => <OutcomeCard block={item} />}
        contentContainerStyle={bodyPadding}
        ListHeaderComponent={
          <Card style={styles.counts}>
            {countEndings(blocks).map(({ ending, count }) => (
              <Fact key={ending} name={ENDING_LABELS[ending]} value={String(count)} />
            ))}
          </Card>
        }
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ counts: { marginBottom: space.xl } });
