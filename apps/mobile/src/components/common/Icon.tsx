import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactNode } from 'react';
import { useTheme } from '../../theme';
import glyphMap from '../../theme/icon-glyphs.json';
import { getTextColor, type TextTone } from './AppText';

// `glyphMap` lists only the icons in use. The library's full map would add 50 kB to the gzipped start-up script.
const MaterialCommunityIcons = createIconSet(glyphMap, 'material-community', iconFont);

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Icons that are mirrored in right-to-left layouts. */
const DIRECTIONAL = /^((arrow|chevron)-(left|right)|send|undo|redo|logout)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export const Icon = memo(function Icon({ name, size = 24, tone = 'default', color }: IconProps): ReactNode {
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
});
