import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../theme';

/** A phone on its side or a headset is broad too, but has no height for a header and panels. */
const WIDE_LAYOUT_MIN_HEIGHT = 500;

export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH && height >= WIDE_LAYOUT_MIN_HEIGHT;
}
