import { useWindowDimensions } from 'react-native';

const SIDEBAR_FROM_WIDTH = 760;
const PHONE_ON_ITS_SIDE_BELOW_HEIGHT = 500;

/** Whether there is room for the sidebar. It goes by the window, so the layout follows a split view. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SIDEBAR_FROM_WIDTH && height >= PHONE_ON_ITS_SIDE_BELOW_HEIGHT;
}

export function useIsPhoneOnItsSide(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < PHONE_ON_ITS_SIDE_BELOW_HEIGHT;
}
