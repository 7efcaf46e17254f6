import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { useApp } from '@/hooks/useApp';
import { useCuesOffText } from './useCuesOffText';

/** Draws nothing unless cues are off. Before the user has been asked, that matters only if one is set. */
export function CuesOffNotice({ isCueSet }: { isCueSet: boolean }): ReactElement | null {
  const { consent, services } = useApp();
  const isUnasked = useStore(consent, (state) => state.permission === 'undetermined');
  const text = useCuesOffText();
  const styles = useStyles();
  if (!text || (isUnasked && !isCueSet)) return null;
  return (
    <View style={styles.notice}>
      <View>
        <Text variant="label" centered>
          {text.cause}
        </Text>
        <Text variant="caption" color="mutedText" centered>
          {text.effect}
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
