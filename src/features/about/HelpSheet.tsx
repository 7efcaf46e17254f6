import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { REPEATS_AHEAD_MIN } from '@/domain/cue/repeatableCue';
import { REGULAR_CUES_REST_AFTER_HOURS } from '@/domain/cuePlan/blockCues';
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
            Pick one task and one length, then tap Start. That begins a block: one stretch of work,
            until you tap Stop. After Stop you have ten seconds to undo.
          </Text>
          <Text>
            If starting is the hard part, choose Two minutes. This is the two-minute door: after two
            minutes you can stop, or go on for longer.
          </Text>
          <Text>
            A first move is a small first step. With Runway on in Settings, it stays on screen until
            you are ready.
          </Text>
        </TitledCard>
        <TitledCard title="Running over">
          <Text>
            At the planned end you get one cue, and the block carries on. Leeway never ends it for
            you. More cues come only if you ask for them.
          </Text>
          <Text>
            “Cue me in 5 min” asks for one more. Under “Cues and length” you can ask for a cue every
            10, 20 or 30 minutes while you are over. Those stop after{' '}
            {REGULAR_CUES_REST_AFTER_HOURS} hours with no answer from you.
          </Text>
          <Text>
            For a meeting, use “Cue me at” there. That cue still comes if you stop the block first.
          </Text>
          <Text>
            Before the planned end, “Length” changes the plan. After it, “Go on” records this block
            and starts another with a full ring.
          </Text>
        </TitledCard>
        <TitledCard title="If you forgot to stop">
          <Text>
            An hour after the planned end, Leeway asks “Are you still working?”. Tap “No, I
            stopped…” to say when. You can also change any block’s end time in History.
          </Text>
        </TitledCard>
        <TitledCard title="Cues">
          <Text>
            A cue is a buzz or a sound. The cue ceiling in Settings is the loudest that a block’s
            cue may be. It never overrides silent mode.
          </Text>
          <Text>
            Level 4 repeats until you tap Silence.
            {isApple &&
              ` While Leeway is not on screen, it repeats for up to ${REPEATS_AHEAD_MIN} minutes.`}
          </Text>
          <Text>“Cue me” and “Silence” on the notification work without unlocking the phone.</Text>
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
          <Text color="mutedText">Shortcuts do nothing while you are typing.</Text>
        </TitledCard>
      </Body>
    </SheetFrame>
  );
}
