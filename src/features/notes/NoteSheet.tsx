import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import type { OpenNote } from '@/state/stores/openNote';
import { NoteEditor } from './NoteEditor';

export function NoteSheet(): ReactElement {
  const { notes } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [note, setNote] = useState<OpenNote | null>(null);

  useEffect(() => {
    const opening = notes.open(id);
    void opening.then(setNote);
    return () => void opening.then(notes.close);
  }, [notes, id]);

  return <SheetFrame title="Note">{note && <NoteEditor key={note.id} note={note} />}</SheetFrame>;
}
