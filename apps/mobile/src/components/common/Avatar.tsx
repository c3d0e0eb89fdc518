import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { radius, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface AvatarProps {
  /** The initials of `name` are shown unless `icon` is set. */
  name?: string;
  icon?: IconName;
  tone?: Tone;
  size?: number;
}

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name = '', icon, tone = 'primary', size = 44 }: AvatarProps): ReactNode {
  const { tint, text: textColor } = useTheme().colors[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tint,
      }}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
      ) : (
        <Text
          allowFontScaling={false}
          style={{ color: textColor, fontSize: Math.round(size * 0.36), fontWeight: '700' }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
