import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useColors } from '@/components/useColors';
import { HardwareKeys } from '@/features/navigation/HardwareKeys';
import { AppearanceProvider } from '@/features/startup/AppearanceProvider';
import { useAddTaskShortcut } from '@/features/navigation/useAddTaskShortcut';
import { useAppShortcuts } from '@/features/navigation/useAppShortcuts';
import { useBlockNavigation } from '@/features/navigation/useBlockNavigation';
import { useCueLinks } from '@/features/navigation/useCueLinks';

export { CannotOpen as ErrorBoundary } from '@/features/startup/CannotOpen';

// A screen opened by a link has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };

/** Each part that is dragged has its own `GestureHandlerRootView`, so a launch need not load that library. */
export default function AppLayout(): ReactElement {
  return (
    // Preloading opens and closes the keyboard, which can take the focus from the first field.
    <KeyboardProvider preload={false}>
      <AppearanceProvider>
        <Screens />
        <HardwareKeys />
      </AppearanceProvider>
    </KeyboardProvider>
  );
}

/** A screen that is not named here opens as a sheet. */
function Screens(): ReactElement {
  const colors = useColors();
  const reduceMotion = useReducedMotion();
  useBlockNavigation();
  useCueLinks();
  useAddTaskShortcut();
  useAppShortcuts();

  return (
    <Stack
      // On iOS, a modal screen is outside the root's safe area provider.
      screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
      screenOptions={{
        headerShown: false,
        presentation: 'modal',
        animation: reduceMotion ? 'none' : 'slide_from_bottom',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
      {/* It draws its own background. A full-screen modal on iOS would silence the shortcuts. */}
      <Stack.Screen
        name="block"
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
      <Stack.Screen
        name="countdowns"
        options={{
          presentation: 'transparentModal',
          animation: 'fade',
          contentStyle: { backgroundColor: 'transparent' },
        }}
      />
    </Stack>
  );
}
