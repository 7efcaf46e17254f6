import { useRef, type ComponentProps, type ReactElement } from 'react';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { parseTitle } from '@/domain/task';
import { useApp } from '@/hooks/useApp';
import { useTypedValue } from '@/hooks/useTypedValue';

type NewTaskFieldProps = Pick<ComponentProps<typeof Field>, 'label' | 'labelVariant' | 'autoFocus'>;

export function NewTaskField(props: NewTaskFieldProps): ReactElement {
  const { tasks } = useApp();
  const title = useTypedValue(parseTitle, tasks.getState().draft);
  const isAdding = useRef(false);

  function onChangeText(text: string): void {
    title.field.onChangeText(text);
    tasks.keepDraft(text);
  }

  async function add(): Promise<void> {
    const parsed = title.read();
    if (!parsed.ok || isAdding.current) return;
    isAdding.current = true;
    if (await tasks.add(parsed.value)) onChangeText('');
    isAdding.current = false;
  }

  return (
    <Field
      placeholder="Type it or say it"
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
