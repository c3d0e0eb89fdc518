import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { HeadsetText } from './HeadsetText';

interface HeadsetBannerProps extends PropsWithChildren {
  icon: IconName;
  text: string;
  tone?: Tone;
  testID?: string;
}

/** One line of status. `children` are its compact command buttons. */
export function HeadsetBanner({
  icon,
  text,
  tone = 'warning',
  testID,
  children,
}: HeadsetBannerProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <Row testID={testID} style={[styles.banner, { backgroundColor: colors[tone].tint }]}>
      <Icon name={icon} tone={tone} size={26 * textScale} />
      <HeadsetText role="alert" variant="detail" bold tone={tone} numberOfLines={3} style={styles.text}>
        {text}
      </HeadsetText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingStart: spacing.md, borderRadius: radius.card },
  text: { flex: 1, marginVertical: spacing.sm },
});
