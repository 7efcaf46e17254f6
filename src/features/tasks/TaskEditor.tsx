import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { parseFirstMove, parseTitle, type Task } from '@/domain/task/task';
import { Body } from '@/features/screenFrame/Body';
import { CloseSheet } from '@/features/screenFrame/CloseSheet';
import { useApp } from '@/hooks/useApp';
import { useTypedValue } from '@/hooks/useTypedValue';

/** Long text wraps, while Return still means "done". */
const wrapping: TextInputProps = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
};

interface TaskEditorProps {
  task: Task;
  isStillOpen: boolean;
  startsOnFirstMove: boolean;
}

export function TaskEditor({
  task,
  isStillOpen,
  startsOnFirstMove,
}: TaskEditorProps): ReactElement {
  const { tasks } = useApp();
  const navigation = useNavigation();
  const title = useTypedValue(parseTitle, task.title);
  const firstMove = useTypedValue(parseFirstMove, task.firstMove ?? '');
  const isEdited = title.isEdited || firstMove.isEdited;
  const [wasHeldBack, setWasHeldBack] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);

  async function save(): Promise<boolean> {
    const [newTitle, newFirstMove] = [title.read(), firstMove.read()];
    if (!newTitle.ok || !newFirstMove.ok) return false;
    return tasks.saveTyped(
      task.id,
      { title: newTitle.value, firstMove: newFirstMove.value },
      { title: title.seen, firstMove: firstMove.seen || null },
    );
  }

  /** Undo brings back what was typed, as far as it could have been saved. */
  function remove(): Promise<boolean> {
    const [newTitle, newFirstMove] = [
      parseTitle(title.field.value),
      parseFirstMove(firstMove.field.value),
    ];
    return tasks.remove({
      ...task,
      title: newTitle.ok ? newTitle.value : task.title,
      firstMove: newFirstMove.ok ? newFirstMove.value : task.firstMove,
    });
  }

  // Every way out saves, so a stray swipe or Back loses nothing.
  usePreventRemove(isEdited && !isLeaving, ({ data }) => {
    void save().then((saved) => (saved ? navigation.dispatch(data.action) : setWasHeldBack(true)));
  });

  if (isLeaving || (!isStillOpen && !isEdited)) return <CloseSheet />;
  return (
    <Body>
      <Field label="Task" {...wrapping} {...title.field} />
      <Field
        label="First move"
        placeholder="A small first step, such as opening the file"
        autoFocus={startsOnFirstMove}
        {...wrapping}
        {...firstMove.field}
      />
      <Button label="Save" onPress={router.back} />
      {wasHeldBack && (
        <Button label="Leave without saving" kind="soft" onPress={() => setIsLeaving(true)} />
      )}
      <Button
        label="Delete task"
        kind="plain"
        icon="trash-outline"
        onPress={async () => setIsLeaving(await remove())}
      />
    </Body>
  );
}
