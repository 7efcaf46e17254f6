import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { bodyPadding } from '@/features/screenFrame/Body';
import { TabFrame } from '@/features/screenFrame/TabFrame';
import { useApp } from '@/hooks/useApp';
import { usePages } from '@/hooks/usePages';
import { NoteCard } from './NoteCard';

const EMPTY = (
  <EmptyState
    icon="document-text-outline"
    title="No notes yet."
    detail="Write down a thought or a link here, apart from your tasks."
  />
);

export function NotesScreen(): ReactElement {
  const { notes } = useApp();
  const { items, isEmpty, loadMore } = usePages(notes);
  return (
    <TabFrame
      title="Notes"
      action={<Chip label="New note" icon="add" onPress={() => router.navigate('/note/new')} />}
    >
      <FlatList
        data={items}
        renderItem={({ item }) => <NoteCard note={item} />}
        onEndReached={loadMore}
        contentContainerStyle={bodyPadding}
        ListEmptyComponent={isEmpty ? EMPTY : null}
      />
    </TabFrame>
  );
}
