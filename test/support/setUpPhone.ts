jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-key-event', () => jest.requireActual('./fakes/expoKeyEvent'));

// Jest's scroll view has no native handle, of which the sheet and the task list would warn.
const NO_NATIVE_HANDLE = /scrollable node handle id|animatedRef is not initialized/;
const { warn } = console;
console.warn = (...parts) => {
  if (!NO_NATIVE_HANDLE.test(String(parts[0]))) warn(...parts);
};
