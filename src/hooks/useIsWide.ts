import { useWindowDimensions } from 'react-native';

const SIDEBAR_FROM_WIDTH = 760;

/** Goes by the window and not the device, so the layout follows a split view. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIDEBAR_FROM_WIDTH;
}
