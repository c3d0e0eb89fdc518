import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PALETTES, ThemeContext, useTheme, type Theme } from '../../theme';

const REFERENCE_SIZE = { width: 854, height: 480 };
const MIN_SCALE = 0.75;
const MAX_SCALE = 1.5;

/** Font sizes on an 854×480 display. */
export const HEADSET_FONT_SIZES = { title: 40, body: 25, label: 22, detail: 19 } as const;

/** The dark palette, with `textScale` set so that the layout keeps its proportions on any display size. */
export function HeadsetTheme({ children }: PropsWithChildren): ReactNode {
  const { direction, reducedMotion } = useTheme();
  const { width, height } = useWindowDimensions();
  const displayScale = Math.min(width / REFERENCE_SIZE.width, height / REFERENCE_SIZE.height);
  const textScale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, displayScale));
  const theme = useMemo<Theme>(
    () => ({ name: 'dark', colors: PALETTES.dark, textScale, direction, reducedMotion }),
    [textScale, direction, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
