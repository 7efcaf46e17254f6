import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import type { Parsed } from '@/domain/text/input';
import { useTypedValue } from '@/hooks/useTypedValue';
import { JoinProgress } from './JoinProgress';
import { useJoinMessage } from './useJoinMessage';

interface JoinFormProps<T> {
  introduction: string;
  field: ComponentProps<typeof Field>;
  parse: (typed: string) => Parsed<T>;
  action: string;
  onSubmit: (value: T) => unknown;
  onDone: () => void;
}

/** Keeps what was typed while the relay is asked, in case it has to be corrected. */
export function JoinForm<T>({
  introduction,
  field,
  parse,
  action,
  onSubmit,
  onDone,
}: JoinFormProps<T>): ReactElement {
  const typed = useTypedValue(parse);
  const relayMessage = useJoinMessage();

  function submit(): void {
    const parsed = typed.read();
    if (parsed.ok) onSubmit(parsed.value);
  }

  return (
    <JoinProgress onDone={onDone}>
      <Text color="mutedText">{introduction}</Text>
      <Field
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={submit}
        {...field}
        {...typed.field}
        message={typed.field.message ?? relayMessage}
      />
      <Button label={action} onPress={submit} />
      <Button label="Back" kind="plain" onPress={onDone} />
    </JoinProgress>
  );
}
