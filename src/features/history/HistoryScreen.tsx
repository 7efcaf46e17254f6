import { useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { groupByDay } from '@/domain/block/history';
import { bodyPadding } from '@/features/screenFrame/Body';
import { TabFrame } from '@/features/screenFrame/TabFrame';
import { useApp } from '@/hooks/useApp';
import { usePages } from '@/hooks/usePages';
import { DayHeading } from './DayHeading';
import { OutcomeCard } from './OutcomeCard';

const EMPTY = (
  <EmptyState
    icon="calendar-clear-outline"
    title="Nothing here yet."
    detail="A block is one stretch of work, from Start to Stop. Each is listed here, however it ends."
  />
);

export function HistoryScreen(): ReactElement {
  const { items, isEmpty, loadMore } = usePages(useApp().history);
  const sections = useMemo(
    () => groupByDay(items).map(({ day, blocks }) => ({ key: String(day), day, data: blocks })),
    [items],
  );

  return (
    <TabFrame title="History">
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => <DayHeading day={section.day} />}
        renderItem={({ item }) => <OutcomeCard block={item} />}
        onEndReached={loadMore}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={bodyPadding}
        ListEmptyComponent={isEmpty ? EMPTY : null}
      />
    </TabFrame>
  );
}
