import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A viewfinder around a nut. `assets/icon.svg` is the same drawing. */
export function Logo(): ReactNode {
  const { primary, onFill } = useTheme().colors;
  return (
    <Svg aria-hidden width={72} height={72} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={primary.fill} />
      <Path
        d="M20 34v-8a6 6 0 0 1 6-6h8M62 20h8a6 6 0 0 1 6 6v8M76 62v8a6 6 0 0 1-6 6h-8M34 76h-8a6 6 0 0 1-6-6v-8"
        fill="none"
        stroke={onFill}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M48 29l16.5 9.5v19L48 67l-16.5-9.5v-19z" fill={onFill} />
      <Circle cx={48} cy={48} r={7.5} fill={primary.fill} />
    </Svg>
  );
}
