import { useWindowDimensions } from 'react-native';

const PHONE_BELOW_HEIGHT = 500;

export function useIsPhoneOnItsSide(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < PHONE_BELOW_HEIGHT;
}
