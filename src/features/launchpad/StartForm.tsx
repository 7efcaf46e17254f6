import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/FieldMessage';
import { FittedRing } from '@/components/FittedRing';
import { Ring } from '@/components/Ring';
import { Wrap } from '@/components/Wrap';
import type { Task } from '@/domain/task/task';
import { DOOR_LENGTH_MIN, parseLengthMin } from '@/domain/time/length';
import { LengthChip, LengthChips } from '@/features/running/LengthChips';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { useScreenShortcut } from '@/hooks/useShortcut';
import { useTypedValue } from '@/hooks/useTypedValue';
import { CurrentTask } from './CurrentTask';
import { LaunchpadLayout, mainButtonStyle } from './LaunchpadLayout';
import { MinutesInput } from './MinutesInput';
import { TaskAndRing } from './TaskAndRing';
import { TasksButton } from './TasksButton';

const RING_SIZE = 250;
const SMALLEST_RING_SIZE = 140;

export function StartForm({ task }: { task: Task }): ReactElement {
  const { block } = useApp();
  const length = useTypedValue(parseLengthMin, useSetting('lastLengthMin')?.toString());

  function start(): void {
    const lengthMin = length.read();
    if (!lengthMin.ok) return;
    Keyboard.dismiss();
    void block.start(task, lengthMin.value);
  }

  useScreenShortcut('start', start);

  return (
    <LaunchpadLayout
      aboveButtons={<FieldMessage message={length.field.message} centered />}
      buttons={
        <>
          <Button label="Start" icon="play" onPress={start} style={mainButtonStyle} />
          <TasksButton />
        </>
      }
    >
      <TaskAndRing
        task={<CurrentTask task={task} />}
        choices={
          <Wrap centered>
            <LengthChip length={length} minutes={DOOR_LENGTH_MIN} label="Two minutes" />
            <LengthChips length={length} />
          </Wrap>
        }
      >
        <FittedRing
          fullSize={RING_SIZE}
          smallestSize={SMALLEST_RING_SIZE}
          ring={(size) => <Ring size={size} share={length.parsed.ok ? 1 : 0} />}
          inside={(size) => <MinutesInput ringSize={size} length={length} onSubmit={start} />}
        />
      </TaskAndRing>
    </LaunchpadLayout>
  );
}
