import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import { createDevice } from '../support/device';

jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('../support/fakes/expoNotifications'));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-widgets', () => ({ createLiveActivity: () => ({}) }));
jest.mock('../../modules/block-notification', () => ({ blockNotification: () => ({}) }));
jest.mock('../../modules/watch-session', () => ({ watchSession: () => ({}) }));

test("the phone's entry point hands in every service that its platform has", () => {
  process.env.EXPO_PUBLIC_RELAY_URL = 'https://relay.example.org';

  jest.requireActual('../../index');

  const [services] = registerApp.mock.lastCall;
  const absent = Object.keys(createDevice().services).filter((name) => !services[name]);
  expect(absent).toEqual(Platform.OS === 'ios' ? ['addTaskShortcut'] : ['watch']);
});
