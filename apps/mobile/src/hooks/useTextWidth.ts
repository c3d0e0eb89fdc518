import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

/** The window width divided by the app's and the system's text scale: the width available to text at normal size. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / (useTheme().textScale * fontScale);
}
