import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/FieldMessage';
import { Ring } from '@/components/Ring';
import { FittedRing } from '@/components/FittedRing';
import { space } from '@/components/theme';
import { Wrap } from '@/components/Wrap';
import { DOOR_LENGTH_MIN, parseLengthMin } from '@/domain/time/length';
import type { Task } from '@/domain/task/task';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { useShortcut } from '@/hooks/useShortcut';
import { useTypedValue } from '@/hooks/useTypedValue';
import { MinutesInput } from './MinutesInput';
import { TasksButton } from './TasksButton';

const RING_SIZE = 220;
const DOOR = String(DOOR_LENGTH_MIN);

export function StartForm({ task }: { task: Task }): ReactElement {
  const { block } = useApp();
  const length = useTypedValue(parseLengthMin, useSetting('lastLengthMin')?.toString());
  const { value, message, onChangeText } = length.field;

  function start(): void {
    const lengthMin = length.read();
    if (!lengthMin.ok) return;
    Keyboard.dismiss();
    void block.start(task, lengthMin.value);
  }

  useShortcut('start', start);

  return (
    <>
      <View style={styles.length}>
        <FittedRing
          fullSize={RING_SIZE}
          smallestSize={128}
          ring={(size) => <Ring size={size} share={parseLengthMin(value).ok ? 1 : 0} />}
          inside={(size) => (
            <MinutesInput
              ringSize={size}
              value={value}
              onChangeText={onChangeText}
              onSubmitEditing={start}
            />
          )}
        />
        <FieldMessage message={message} centered />
        <Wrap centered>
          <Chip label="Two minutes" selected={value === DOOR} onPress={() => onChangeText(DOOR)} />
        </Wrap>
      </View>
      <Wrap centered>
        <Button label="Start" icon="play" onPress={start} style={styles.start} />
        <TasksButton />
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  length: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  start: { flexGrow: 1 },
});
