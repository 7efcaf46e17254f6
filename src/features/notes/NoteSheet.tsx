import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import type { OpenNote } from '@/state/stores/noteStore';
import { NoteEditor } from './NoteEditor';

export function NoteSheet(): ReactElement {
  const { notes } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [note, setNote] = useState<OpenNote | null>(null);

  useEffect(() => {
    void notes.open(id).then(setNote);
    return () => void notes.reload();
  }, [notes, id]);

  return <SheetFrame title="Note">{note && <NoteEditor key={note.id} note={note} />}</SheetFrame>;
}
