import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../theme';

/** Excludes landscape phones and headsets, which meet the width breakpoint. */
const WIDE_LAYOUT_MIN_HEIGHT = 500;

export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH && height >= WIDE_LAYOUT_MIN_HEIGHT;
}
