import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MaxTextScaleContext } from './PinnedText';
import { TEXT_STYLES } from './theme';
import { useColors } from './useColors';

export type TextColor = 'text' | 'mutedText' | 'accentText' | 'onAccent' | 'onBar';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: TextColor;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxTextScaleContext)}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
