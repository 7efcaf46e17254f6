import { useWindowDimensions } from 'react-native';
import { useIsPhoneOnItsSide } from './useIsPhoneOnItsSide';

const SIDEBAR_FROM_WIDTH = 760;

/** Whether there is room for the sidebar. It goes by the window, so the layout follows a split view. */
export function useIsWide(): boolean {
  const isPhoneOnItsSide = useIsPhoneOnItsSide();
  return useWindowDimensions().width >= SIDEBAR_FROM_WIDTH && !isPhoneOnItsSide;
}
