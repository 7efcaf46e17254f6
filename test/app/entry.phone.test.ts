import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import { createDevice } from '../support/device';

const mockLoaded = [];
jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('../support/fakes/expoNotifications'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-audio', () => {
  mockLoaded.push('expo-audio');
  return {};
});
jest.mock('expo-widgets', () => {
  mockLoaded.push('expo-widgets');
  return { createLiveActivity: () => ({}) };
});
jest.mock('../../modules/block-notification', () => ({ blockNotification: () => ({}) }));
jest.mock('../../modules/watch-session', () => ({ watchSession: () => ({}) }));

const pickedCopy = new File(Paths.cache, 'DocumentPicker', 'notes.json');

beforeAll(() => {
  pickedCopy.create({ intermediates: true });
  process.env.EXPO_PUBLIC_RELAY_URL = 'https://relay.example.org';
  jest.requireActual('../../index');
});

test("the phone's entry point hands in every service that its platform has", () => {
  const [services] = registerApp.mock.lastCall;

  const absent = Object.keys(createDevice().services).filter((name) => !services[name]);
  expect(absent).toEqual(Platform.OS === 'ios' ? ['addTaskShortcut'] : ['cueLinks', 'watch']);
});

test('the libraries that only iOS uses are loaded only there', () => {
  expect(mockLoaded).toEqual(Platform.OS === 'ios' ? ['expo-audio', 'expo-widgets'] : []);
});

test('only Android cancels the cues that an earlier version gave to expo-notifications', () => {
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 0 : 1,
  );
});

test('a launch deletes the copies of files that were picked for an import', () => {
  expect(pickedCopy.exists).toBe(false);
});
