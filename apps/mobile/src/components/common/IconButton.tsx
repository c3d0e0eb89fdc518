import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, touchTarget, useTheme, type Tone } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Accessibility label. */
  label: string;
  tone?: Tone;
  color?: string;
  /** Adds a circular background in the tint of `tone`. */
  tonal?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  label,
  tonal,
  tone = tonal ? 'primary' : undefined,
  color,
  count = 0,
  style,
  ...touchable
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      style={[styles.button, tonal && tone && { backgroundColor: colors[tone].tint }, style]}
    >
      <Icon name={icon} tone={tone} color={color} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget.normal,
    height: touchTarget.normal,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 4, end: 4 },
});
