import { useState, type ComponentProps, type ReactElement } from 'react';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { parseTitle } from '@/domain/task/task';
import { useApp } from '@/hooks/useApp';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useTypedValue } from '@/hooks/useTypedValue';

type NewTaskFieldProps = Pick<ComponentProps<typeof Field>, 'label' | 'labelVariant' | 'autoFocus'>;

export function NewTaskField(props: NewTaskFieldProps): ReactElement {
  const { tasks } = useApp();
  const [draft] = useState(tasks.getState().draft);
  const title = useTypedValue(parseTitle, draft);

  function onChangeText(text: string): void {
    title.field.onChangeText(text);
    tasks.keepDraft(text);
  }

  const add = useOneAtATime(async () => {
    const parsed = title.read();
    if (parsed.ok && (await tasks.add(parsed.value))) onChangeText('');
  });

  return (
    <Field
      placeholder="Type or say it"
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={() => void add()}
      beside={<IconButton label="Add task" icon="add" onPress={add} />}
      {...props}
      {...title.field}
      onChangeText={onChangeText}
    />
  );
}
