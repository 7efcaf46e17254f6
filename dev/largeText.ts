// A browser has no system text size, so the preview applies one the way a phone does.

import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { addControl } from './controls';

const LARGE_TEXT_KEY = 'preview.largeText';
const FONT_SCALE = 2;

interface ForwardingComponent {
  render: (props: TextProps, ref: unknown) => unknown;
}

export function offerLargeText(): void {
  const isLarge = localStorage.getItem(LARGE_TEXT_KEY) === 'true';
  addControl(isLarge ? '100% text' : '200% text', () => {
    localStorage.setItem(LARGE_TEXT_KEY, String(!isLarge));
    location.reload();
  });
  if (!isLarge) return;

  const { get } = Dimensions;
  Dimensions.get = (name): ReturnType<typeof get> =>
    Object.assign(get(name), { fontScale: FONT_SCALE });
  for (const component of [Text, TextInput] as unknown as ForwardingComponent[]) {
    const { render } = component;
    component.render = (props, ref): unknown => render(enlarge(props), ref);
  }
}

function enlarge(props: TextProps): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(FONT_SCALE, props.maxFontSizeMultiplier ?? FONT_SCALE);
  const { fontSize = 14, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
    ],
  };
}
