// Drives the app's real screens as a user would, on jest's fake timers.

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { AppProvider } from '@/features/startup/AppProvider';
import { createDevice, type Device } from './device';
import { at } from './time';

export { screen };

beforeEach(async () => {
  jest.useFakeTimers({ now: at('10:00:00') });
  await resizeWindow({ width: 390, height: 844 });
});

/** Does something to the app, and lets it finish what that sets off. */
export async function actAndSettle(event: () => unknown = () => {}) {
  await act(async () => void (await event()));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function openLeeway(device = createDevice(), initialUrl = '/') {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={device.services}>{children}</AppProvider>,
  });
  await actAndSettle();
  return device;
}

export async function killAndReopenAt(device: Device, instant: number, initialUrl?: string) {
  screen.unmount();
  await actAndSettle(() => device.storage.disconnect());
  jest.setSystemTime(instant);
  await openLeeway(device, initialUrl);
}

/** Time passes with the app on screen. */
export async function watchUntil(instant: number) {
  await act(() => jest.advanceTimersByTimeAsync(instant - Date.now()));
  await actAndSettle();
}

/** Time passes with the app suspended. */
export async function leaveUntil(device: Device, instant: number) {
  await actAndSettle(() => device.foreground.setVisible(false));
  jest.setSystemTime(instant);
  await actAndSettle(() => device.foreground.setVisible(true));
}

export function resizeWindow(size: { width: number; height: number; fontScale?: number }) {
  return actAndSettle(() => Dimensions.set({ window: { scale: 3, fontScale: 1, ...size } }));
}

/** With no `touch`, it is a press that has no place, and so is never part of a double tap. */
export function tap(name: string | RegExp, touch = {}) {
  return actAndSettle(() => fireEvent.press(screen.getByLabelText(name), { nativeEvent: touch }));
}

export function type(label: string, text: string) {
  return actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function enter(label: string, text: string) {
  await type(label, text);
  await actAndSettle(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

/** From the empty Launchpad, adds "Write the report" and starts it. */
export async function startFirstBlock(minutes = 25) {
  await enter("What's one thing?", 'Write the report');
  await type('Minutes', String(minutes));
  await tap('Start');
}

export async function changeSetting(name: string | RegExp) {
  await tap('Settings');
  await tap(name);
  await tap('Now');
}
