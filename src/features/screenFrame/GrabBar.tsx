import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/components/theme';
import { createStylesHook } from '@/components/useColors';

export function GrabBar(): ReactElement {
  return <View style={useStyles().bar} />;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: corner.sm,
    backgroundColor: colors.line,
  },
}));
