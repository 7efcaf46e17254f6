import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FieldMessage } from '@/components/FieldMessage';
import { SwitchRow } from '@/components/SwitchRow';
import type { CueSound } from '@/domain/cue/cue';
import { NO_ROOM_FOR_TIMER, parseTimerLength, parseTimerName } from '@/domain/countdown/timer';
import { useHoldOpen } from '@/features/screenFrame/useHoldOpen';
import { useApp } from '@/hooks/useApp';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useTypedValue } from '@/hooks/useTypedValue';
import { LengthFields } from './LengthFields';
import { SoundChoice } from './SoundChoice';

export function NewCountdownForm({ onDone }: { onDone: () => void }): ReactElement {
  const { countdowns, savedTimers } = useApp();
  const name = useTypedValue(parseTimerName);
  const [length, setLength] = useState({ hours: '', minutes: '', seconds: '' });
  const [sound, setSound] = useState<CueSound>('softTone');
  const [shouldKeep, setShouldKeep] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const [hasNoRoom, setHasNoRoom] = useState(false);
  const lengthSec = parseTimerLength(length);
  useHoldOpen(
    name.field.value !== '',
    'This countdown has not started yet. Start it, or tap Cancel.',
  );

  const start = useOneAtATime(async () => {
    setHasTried(true);
    const parsedName = name.read();
    if (!parsedName.ok || !lengthSec.ok) return;
    const timer = { name: parsedName.value, lengthSec: lengthSec.value, sound };
    if (shouldKeep && !hasNoRoom) {
      const result = await savedTimers.keep(timer);
      setHasNoRoom(result === 'noRoom');
      if (result !== 'kept') return;
    }
    if (await countdowns.start(timer)) onDone();
  });

  return (
    <>
      <Field
        label="Name"
        placeholder="Pasta, washing, parking…"
        as={BottomSheetTextInput}
        {...name.field}
      />
      <LengthFields
        value={length}
        onChange={setLength}
        message={hasTried && !lengthSec.ok ? lengthSec.message : null}
      />
      <SoundChoice value={sound} onChange={setSound} />
      <SwitchRow label="Keep in your timers" value={shouldKeep} onChange={setShouldKeep} />
      {hasNoRoom && <FieldMessage message={NO_ROOM_FOR_TIMER} />}
      <Button label={hasNoRoom ? 'Start without keeping' : 'Start countdown'} onPress={start} />
      <Button label="Cancel" kind="plain" onPress={onDone} />
    </>
  );
}
