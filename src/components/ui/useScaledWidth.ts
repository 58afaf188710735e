import {useWindowDimensions} from 'react-native';

/** The width of a window that fits as much default-size text as this one does at the user's size. */
export function useScaledWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}
