import { useState, type ComponentProps, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Field } from '@/components/Field';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { parseTitle } from '@/domain/task/task';
import { shortenTo } from '@/domain/text/input';
import { useApp } from '@/hooks/useApp';

interface NewTaskFieldProps extends Partial<ComponentProps<typeof Field>> {
  icon?: IconName;
  onAdding?: () => void;
}

/** Its text is the store's draft, so the sidebar, the sheet and the Launchpad all show the same. */
export function NewTaskField({
  icon = 'add',
  onAdding,
  ...field
}: NewTaskFieldProps): ReactElement {
  const { tasks } = useApp();
  const draft = useStore(tasks, (state) => state.draft);
  const lastTitle = useStore(tasks, (state) => state.open.at(-1)?.title);
  const [message, setMessage] = useState<string | null>(null);
  const [added, setAdded] = useState<string | null>(null);

  function onChangeText(text: string): void {
    setMessage(null);
    tasks.keepDraft(text);
  }

  async function add(): Promise<void> {
    const title = parseTitle(draft);
    if (!title.ok) return setMessage(title.message);
    // Emptied first, so that a second Return adds nothing and the next title can be typed at once.
    tasks.keepDraft('');
    onAdding?.();
    if (await tasks.add(title.value)) setAdded(title.value);
    else tasks.keepDraft(draft + tasks.getState().draft);
  }

  return (
    <Field
      label="New task"
      labelVariant="hidden"
      placeholder="New task"
      returnKeyType="done"
      submitBehavior="submit"
      value={draft}
      message={message}
      hint={added === lastTitle ? `Added at the end: ${shortenTo(24, added)}` : null}
      onChangeText={onChangeText}
      onSubmitEditing={() => void add()}
      beside={<IconButton label="Add task" icon={icon} filled onPress={add} />}
      {...field}
    />
  );
}
