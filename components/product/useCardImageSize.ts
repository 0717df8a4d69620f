import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** A narrow phone gives the picture's room to the text. */
export function useCardImageSize(): number {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 84 : 108;
}
