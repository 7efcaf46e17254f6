import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { overflowMessage } from '@/domain/note/note';
import { Body } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { useHoldOpen } from '@/features/screenFrame/useHoldOpen';
import { useAfterPause } from '@/hooks/useAfterPause';
import type { OpenNote } from '@/state/stores/openNote';
import { NoteLinks } from './NoteLinks';

const STILL_UNSAVED = 'The last changes are not saved yet. Copy the text if you need to leave now.';

export function NoteEditor({ note }: { note: OpenNote }): ReactElement {
  const { body, isSaved } = useStore(note);
  const [isNew] = useState(body === '');
  const [message, setMessage] = useState<string | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const bodyAtPause = useAfterPause(body);
  // A long note scrolls inside its field, which keeps the message under it in sight.
  const maxHeight = useWindowDimensions().height * 0.4;

  async function change(typed: string): Promise<void> {
    const overflow = overflowMessage(typed);
    setMessage(overflow);
    if (!overflow) await note.write(typed);
  }

  useHoldOpen(!isSaved && !isLeaving, STILL_UNSAVED);

  if (isLeaving) return <CloseSheet />;
  return (
    <Body>
      <Field
        label="Text"
        placeholder="Saved as you type"
        multiline
        autoFocus={isNew}
        value={body}
        message={message}
        onChangeText={(typed) => void change(typed)}
        style={[styles.input, { maxHeight }]}
      />
      {!isSaved && (
        <>
          <Button label="Try saving again" onPress={() => change(body)} />
          <Button label="Leave without saving" kind="plain" onPress={() => setIsLeaving(true)} />
        </>
      )}
      <NoteLinks body={bodyAtPause} />
      {body !== '' && (
        <Button
          label="Delete note"
          kind="plain"
          icon="trash-outline"
          onPress={async () => setIsLeaving(await note.remove())}
        />
      )}
    </Body>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200 } });
