jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest's scroll view has no native tag, of which Reanimated would warn on every task list.
const { configureReanimatedLogger, ReanimatedLogLevel } =
  jest.requireActual('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
