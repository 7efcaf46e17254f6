import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { REPEATS_AHEAD_MIN } from '@/domain/cue/repeatableCue';
import { SHORTCUTS } from '@/domain/settings/shortcuts';
import { Body } from '@/features/screenFrame/Body';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';

export function HelpSheet(): ReactElement {
  const isApple = Platform.OS === 'ios';
  return (
    <SheetFrame title="Help">
      <Body>
        <TitledCard title="Starting">
          <Text>
            Pick one task and one length, then tap Start. If starting is the hard part, choose Two
            minutes. Stopping there is a real ending.
          </Text>
          <Text>
            A first move is the smallest way in. With Runway on in Settings, it stays on screen
            until you are ready.
          </Text>
        </TitledCard>
        <TitledCard title="Running over">
          <Text>
            At the planned end you get a cue, and the block carries on. Leeway never ends it for
            you. “Cue me” asks for another cue a little later.
          </Text>
          <Text>After Stop you have ten seconds to undo.</Text>
          <Text>
            If you forgot a block, Leeway asks “Still going?” and lets you say when you stopped. You
            can also change the end time in History.
          </Text>
        </TitledCard>
        <TitledCard title="Cues">
          <Text>A block’s cue never goes above your ceiling, and never overrides silent mode.</Text>
          <Text>
            Level 4 repeats until you answer. While Leeway is not on screen, it repeats for up to{' '}
            {REPEATS_AHEAD_MIN} minutes.
          </Text>
        </TitledCard>
        <TitledCard title="Countdowns">
          <Text>
            “Keep an eye on” is for cooking, washing and the like. A countdown with a sound rings as
            an alarm where your device allows it, even in silent mode.
          </Text>
          <Text>Stopping the alarm silences it. Its card stays until you tap “I’ve got it”.</Text>
        </TitledCard>
        <TitledCard title="By voice">
          <Text>Use the microphone on your keyboard in any field.</Text>
          <Text>
            {isApple
              ? 'Or tell Siri “Add task in Leeway”.'
              : 'Or hold Leeway’s icon and choose Add task.'}
          </Text>
        </TitledCard>
        {isApple && (
          <TitledCard title="Lock screen and watch">
            <Text>
              A running block shows on the lock screen for up to eight hours at a stretch.
            </Text>
            <Text>
              The watch app starts and stops your task and your saved timers. It rings by itself,
              with or without the phone.
            </Text>
          </TitledCard>
        )}
        <TitledCard title="Tablet keyboard">
          {SHORTCUTS.map(({ key, label }) => (
            <Fact key={key} name={label} value={`${isApple ? 'Option' : 'Alt'} + ${key}`} />
          ))}
          <Text color="mutedText">Shortcuts rest while you are typing.</Text>
        </TitledCard>
      </Body>
    </SheetFrame>
  );
}
