import { useEffect, useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { groupByDay } from '@/domain/history';
import { bodyPadding } from '@/features/frame/Body';
import { TabFrame } from '@/features/frame/TabFrame';
import { useApp } from '@/hooks/useApp';
import { DayHeading } from './DayHeading';
import { OutcomeCard } from './OutcomeCard';

export function HistoryScreen(): ReactElement {
  const { history } = useApp();
  const { items, hasMore } = useStore(history);
  const sections = useMemo(
    () => groupByDay(items).map(({ day, blocks }) => ({ key: String(day), day, data: blocks })),
    [items],
  );

  useEffect(() => void history.loadMore(), [history]);

  return (
    <TabFrame title="History">
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => <DayHeading day={section.day} />}
        renderItem={({ item }) => <OutcomeCard block={item} />}
        onEndReached={() => void history.loadMore()}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={bodyPadding}
        ListEmptyComponent={
          hasMore ? null : (
            <EmptyState
              icon="calendar-clear-outline"
              title="Nothing here yet."
              detail="Each block shows up here, however it ends."
            />
          )
        }
      />
    </TabFrame>
  );
}
