import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { Body } from '@/features/screenFrame/Body';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';

export function PrivacySheet(): ReactElement {
  return (
    <SheetFrame title="Privacy">
      <Body>
        <TitledCard title="It stays on your device">
          <Text>
            Leeway has no account, ads, analytics or tracking. With sync off, it sends nothing to
            us.
          </Text>
          <Text>
            It never asks for your camera, microphone, location or contacts. It sees only the one
            photo that you pick.
          </Text>
        </TitledCard>
        <TitledCard title="What others may see">
          <Text>
            The name of a running task or a countdown shows in notifications and on the lock screen.
            A paired watch shows those, your current task and your saved timers.
          </Text>
          <Text>
            Dictation and Siri belong to your device’s maker, and follow their privacy terms. A link
            in a note opens that website.
          </Text>
        </TitledCard>
        <TitledCard title="Device backups">
          <Text>
            If your device backs up to iCloud or Google, that backup holds your tasks, History,
            timers, notes, settings and background photo. Your sync key is not carried to another
            device.
          </Text>
        </TitledCard>
        <TitledCard title="Exports">
          <Text>
            An export is ordinary, unencrypted files that anyone who has them can read. It never
            holds your recovery words, sync key or photo.
          </Text>
        </TitledCard>
        <TitledCard title="Sync">
          <Text>
            Sync is off until you turn it on. Everything is then encrypted on your device before it
            leaves. The relay that passes it on cannot read it, and nobody can recover it without
            your twelve words or one of your synced devices.
          </Text>
          <Text>
            The relay does see your network address, how many records you have, their sizes and when
            they changed. The encrypted copy stays there after you turn sync off.
          </Text>
        </TitledCard>
        <TitledCard title="Deleting">
          <Text>
            Deleting a task, a note, a block or a timer erases its text from this device, and so
            does dismissing a countdown. With sync on, it is erased from the relay and your other
            devices too. A deleted task’s blocks stay in History under its title.
          </Text>
          <Text>
            Exports and backups that were made earlier keep what they hold. Uninstalling Leeway
            removes your tasks, History, timers and notes from this device.
          </Text>
        </TitledCard>
      </Body>
    </SheetFrame>
  );
}
