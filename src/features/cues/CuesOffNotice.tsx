import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { useApp } from '@/hooks/useApp';

/** Draws nothing unless notifications are denied. */
export function CuesOffNotice(): ReactElement | null {
  const { consent, services } = useApp();
  const isDenied = useStore(consent, (state) => state.permission === 'denied');
  const styles = useStyles();
  if (!isDenied) return null;
  return (
    <View style={styles.notice}>
      <View>
        <Text variant="label" centered>
          Cues are off in system settings
        </Text>
        <Text variant="caption" color="mutedText" centered>
          They still play while Leeway is open.
        </Text>
      </View>
      <Chip label="Open Settings" onPress={services.cueConsent.openSystemSettings} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: colors.well,
  },
}));
