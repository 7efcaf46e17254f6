import { useFocusEffect } from 'expo-router';
import { useCallback, useId, useLayoutEffect, type ComponentType, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { corner } from './theme';
import { createStylesHook, useColors } from './useColors';

export interface InputProps extends TextInputProps {
  /** A bottom sheet needs its own kind of input, to keep clear of the keyboard. */
  as?: ComponentType<TextInputProps>;
}

/** The base of every text box. Keyboard shortcuts are off while it has the focus. */
export function Input({ as: Box = TextInput, style, ...props }: InputProps): ReactElement {
  const { keyboard } = useApp();
  const id = useId();
  const isFocused = useStore(keyboard, (state) => state.focusedField === id);
  const colors = useColors();
  const styles = useStyles();

  // Said before the focus arrives, or the listener for shortcuts would take the focus away.
  useLayoutEffect(() => {
    if (props.autoFocus) keyboard.enterField(id);
  }, [keyboard, id, props.autoFocus]);
  // A box that is removed, or covered by another screen, reports no blur.
  useFocusEffect(useCallback(() => () => keyboard.leaveField(id), [keyboard, id]));

  return (
    <Box
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      onFocus={() => keyboard.enterField(id)}
      onBlur={() => keyboard.leaveField(id)}
      style={[styles.box, isFocused && styles.focused, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
