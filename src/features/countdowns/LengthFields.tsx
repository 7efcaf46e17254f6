import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/Field';
import { FieldMessage } from '@/components/FieldMessage';
import { space } from '@/components/theme';
import { Wrap } from '@/components/Wrap';
import type { TypedLength } from '@/domain/countdown/timer';

const PARTS = [
  { part: 'hours', label: 'Hours' },
  { part: 'minutes', label: 'Minutes' },
  { part: 'seconds', label: 'Seconds' },
] as const;

interface LengthFieldsProps {
  value: TypedLength;
  message: string | null;
  onChange: (value: TypedLength) => void;
}

export function LengthFields({ value, message, onChange }: LengthFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      <Wrap>
        {PARTS.map(({ part, label }) => (
          <View key={part} style={styles.part}>
            <Field
              label={label}
              placeholder="0"
              inputMode="numeric"
              as={BottomSheetTextInput}
              value={value[part]}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
              style={styles.input}
            />
          </View>
        ))}
      </Wrap>
      <FieldMessage message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  part: { flexGrow: 1 },
  input: { width: 64 },
});
