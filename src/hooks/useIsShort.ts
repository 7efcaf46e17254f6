import { useWindowDimensions } from 'react-native';

const SHORT_BELOW_HEIGHT = 700;

/** Whether the window has little height for text of the user's size. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < SHORT_BELOW_HEIGHT;
}
