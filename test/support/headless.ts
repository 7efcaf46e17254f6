// Drives the whole app but for its screens, on jest's fake timers.

import type { Settings } from '@/domain/settings/settings';
import { openApp } from '@/state/app';
import { createDevice } from './device';
import { aTask } from './samples';
import { at } from './time';

beforeEach(() => void jest.useFakeTimers({ now: at('10:00:00') }));
afterEach(() => void jest.clearAllTimers());

export async function passTo(instant: number) {
  await jest.advanceTimersByTimeAsync(instant - Date.now());
}

/** Lets the app finish what it has begun, while no time passes. */
export function idle() {
  return passTo(Date.now());
}

export async function launch(device = createDevice()) {
  const phone = {
    ...device,
    app: await openApp(device.services),
    kill() {
      phone.app.close();
      device.storage.disconnect();
    },
    async reopenAt(instant: number) {
      phone.kill();
      jest.setSystemTime(instant);
      phone.app = await openApp(device.services);
      await idle();
    },
  };
  await idle();
  return phone;
}

/** A phone on which a 25-minute block was started at 10:00:00. */
export async function launchWithBlock(settings: Partial<Settings> = {}) {
  const phone = await launch();
  await phone.app.settings.change(settings);
  await phone.app.block.start(aTask(), 25);
  await idle();
  return phone;
}
