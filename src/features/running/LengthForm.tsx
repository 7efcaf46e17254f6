import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { RowText } from '@/components/RowText';
import type { Parsed } from '@/domain/text/input';
import { useWarnBeforeLeaving } from '@/features/screenFrame/useWarnBeforeLeaving';
import { useTypedValue } from '@/hooks/useTypedValue';
import { LengthChips } from './LengthChips';

interface LengthFormProps {
  title: string;
  detail: string;
  parse: (typed: string) => Parsed<number>;
  /** When the plan would end, as a line under the field. */
  describe: (lengthMin: number) => string;
  action: string;
  onSubmit: (lengthMin: number) => unknown;
}

export function LengthForm({
  title,
  detail,
  parse,
  describe,
  action,
  onSubmit,
}: LengthFormProps): ReactElement {
  const length = useTypedValue(parse);
  useWarnBeforeLeaving(length.field.value, `That length applies once you tap ${action}.`);

  function submit(): void {
    const lengthMin = length.read();
    if (lengthMin.ok) onSubmit(lengthMin.value);
  }

  return (
    <Card>
      <RowText label={title} detail={detail} />
      <Field
        label="Minutes"
        labelVariant="hidden"
        placeholder="Minutes"
        inputMode="numeric"
        before={<LengthChips length={length} />}
        hint={length.parsed.ok ? describe(length.parsed.value) : null}
        onSubmitEditing={submit}
        style={styles.minutes}
        {...length.field}
      />
      <Button label={action} kind="soft" onPress={submit} />
    </Card>
  );
}

const styles = StyleSheet.create({ minutes: { minWidth: 110 } });
