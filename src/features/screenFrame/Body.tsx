import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/components/theme';

/** The padding of a screen's content, for screens that scroll with a list of their own. */
export const bodyPadding: ViewStyle = {
  paddingHorizontal: space.lg,
  paddingTop: space.xs,
  paddingBottom: space.xxl,
};

interface BodyProps {
  children: ReactNode;
  /** How much of what is under a field stays above the keyboard: by default, its message and button. */
  keyboardClearance?: number;
  style?: StyleProp<ViewStyle>;
}

export function Body({ children, keyboardClearance = 130, style }: BodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyPadding, { gap: space.lg }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
