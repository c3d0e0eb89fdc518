import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextWidth } from '../../hooks/useTextWidth';
import { FULL_ROW_MIN_TEXT_WIDTH, spacing, touchTarget, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`, for example with an avatar or thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. Must not be interactive when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactNode {
  const Frame = onPress ? Touchable : View;
  const showsLeading = useTextWidth() >= FULL_ROW_MIN_TEXT_WIDTH;
  return (
    <Frame {...(onPress && { onPress })} testID={testID} style={styles.row}>
      {showsLeading && (leading ?? (icon && <Avatar icon={icon} tone={tone} />))}
      <View style={styles.textColumn}>
        <AppText variant="title">{title}</AppText>
        {detail ? (
          <AppText variant="detail" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="secondary" />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: touchTarget.normal },
  textColumn: { flex: 1, paddingVertical: spacing.xs },
});
