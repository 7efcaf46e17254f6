import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_OVERLAY_OPACITY } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';

/** The user's photo, dimmed far enough for any text to stay readable on it. */
export function Backdrop(): ReactElement | null {
  const { photos } = useApp().services;
  const name = useSetting('bgPhotoName');
  const styles = useStyles();
  if (!name) return null;
  return (
    <>
      <Image
        source={photos.uriOf(name)}
        contentFit="cover"
        autoplay={false}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    opacity: PHOTO_OVERLAY_OPACITY,
    backgroundColor: colors.background,
  },
}));
