import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { useApp } from '@/hooks/useApp';
import { soundsOnlyInApp } from '@/state/stores/consentStore';

/** Draws nothing unless cues are off. Before the user has been asked, that matters only if one is set. */
export function CuesOffNotice({ isCueSet }: { isCueSet: boolean }): ReactElement | null {
  const { consent, services } = useApp();
  const areOff = useStore(consent, (state) =>
    isCueSet ? soundsOnlyInApp(state) : state.permission === 'denied',
  );
  const styles = useStyles();
  if (!areOff) return null;
  return (
    <View style={styles.notice}>
      <View>
        <Text variant="label" centered>
          Cues are off in system settings
        </Text>
        <Text variant="caption" color="mutedText" centered>
          They sound only while Leeway is open.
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
