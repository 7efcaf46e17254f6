import { BottomSheetTextInput, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FieldMessage } from '@/components/FieldMessage';
import { rowStyle } from '@/components/RowText';
import { SwitchRow } from '@/components/SwitchRow';
import { space } from '@/components/theme';
import { Wrap } from '@/components/Wrap';
import {
  MAX_SAVED_TIMERS,
  NO_ROOM_FOR_TIMER,
  parseTimerLength,
  parseTimerName,
} from '@/domain/countdown/timer';
import type { CueSound } from '@/domain/cue/cue';
import { useHoldOpen } from '@/features/screenFrame/useHoldOpen';
import { useApp } from '@/hooks/useApp';
import { useTypedValue } from '@/hooks/useTypedValue';
import { LengthFields } from './LengthFields';
import { SheetPage } from './SheetPage';
import { SoundChoice } from './SoundChoice';
import { TimerChip } from './TimerChip';

export function NewCountdownForm({ onDone }: { onDone: () => void }): ReactElement {
  const { countdowns, savedTimers } = useApp();
  const { saved } = useStore(savedTimers);
  const name = useTypedValue(parseTimerName);
  const [length, setLength] = useState({ hours: '', minutes: '', seconds: '' });
  const [sound, setSound] = useState<CueSound>('softTone');
  const [shouldKeep, setShouldKeep] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const [wasRefusedRoom, setWasRefusedRoom] = useState(false);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const lengthTop = useRef(0);
  const lengthSec = parseTimerLength(length);
  const hasNoRoom = wasRefusedRoom && shouldKeep && saved.length >= MAX_SAVED_TIMERS;
  useHoldOpen(
    name.field.value !== '',
    'This countdown has not started yet. Start it, or tap Cancel.',
  );

  /** For the field that needs a change, which may be off screen when Start is tapped. */
  function scrollTo(y: number): void {
    scrollView.current?.scrollTo({ y });
  }

  async function start(): Promise<void> {
    setHasTried(true);
    const parsedName = name.read();
    if (!parsedName.ok) return scrollTo(0);
    if (!lengthSec.ok) return scrollTo(lengthTop.current);
    const timer = { name: parsedName.value, lengthSec: lengthSec.value, sound };
    if (shouldKeep && !hasNoRoom) {
      const result = await savedTimers.keep(timer);
      setWasRefusedRoom(result === 'noRoom');
      if (result !== 'kept') return;
    }
    if (await countdowns.start(timer)) onDone();
  }

  const buttons = (
    <View style={rowStyle}>
      <Button label="Cancel" kind="plain" onPress={onDone} />
      <Button
        label={hasNoRoom ? 'Start without keeping' : 'Start countdown'}
        onPress={start}
        style={styles.start}
      />
    </View>
  );

  return (
    <SheetPage title="New countdown" buttons={buttons} scrollRef={scrollView}>
      <Field label="Name" placeholder="Such as Pasta" as={BottomSheetTextInput} {...name.field} />
      <View onLayout={({ nativeEvent }) => (lengthTop.current = nativeEvent.layout.y)}>
        <LengthFields
          value={length}
          onChange={setLength}
          message={hasTried && !lengthSec.ok ? lengthSec.message : null}
        />
      </View>
      <SwitchRow label="Keep in your timers" value={shouldKeep} onChange={setShouldKeep} />
      {hasNoRoom && (
        <View onLayout={({ nativeEvent }) => scrollTo(nativeEvent.layout.y)} style={styles.noRoom}>
          <FieldMessage message={NO_ROOM_FOR_TIMER} />
          <Wrap>
            {saved.map((timer) => (
              <TimerChip key={timer.id} timer={timer} action="Remove" />
            ))}
          </Wrap>
        </View>
      )}
      <SoundChoice value={sound} onChange={setSound} />
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  start: { flex: 1, paddingHorizontal: space.sm },
  noRoom: { gap: space.sm },
});
