import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { previewOf, type Note } from '@/domain/note/note';
import { dayText } from '@/domain/time/timeText';
import { useToday } from '@/hooks/useToday';

export const NoteCard = memo(function NoteCard({ note }: { note: Note }): ReactElement {
  const { title, rest } = previewOf(note.body);
  const edited = dayText(note.updatedAt, useToday());
  return (
    <ListCard title={title} onPress={() => router.navigate(`/note/${note.id}`)}>
      <Text variant="caption" color="mutedText" numberOfLines={2}>
        {rest ? `${edited} · ${rest}` : edited}
      </Text>
    </ListCard>
  );
});
