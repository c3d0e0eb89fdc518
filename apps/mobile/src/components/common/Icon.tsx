import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import { getTextColor, type TextTone } from './AppText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Icons that are mirrored in right-to-left layouts. */
const DIRECTIONAL = /^((arrow|chevron)-(left|right)|send|undo|redo|logout)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export function Icon({ name, size = 24, tone = 'default', color }: IconProps): ReactNode {
  const { colors, direction } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getTextColor(colors, tone)}
      style={direction === 'rtl' && DIRECTIONAL.test(name) ? MIRRORED : undefined}
    />
  );
}
