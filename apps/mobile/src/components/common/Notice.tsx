import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Below this text width, `action` wraps to its own line. */
const MIN_TEXT_WIDTH = 130;

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A trailing button. */
  action?: ReactNode;
  testID?: string;
}

/** A persistent inline message. */
export function Notice({ text, title, tone = 'primary', icon, action, testID }: NoticeProps): ReactNode {
  const { colors, textScale } = useTheme();
  const { tint, text: textColor } = colors[tone];
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderStartColor: textColor }]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <View style={[styles.textColumn, { flexBasis: MIN_TEXT_WIDTH * Math.min(textScale, 1.5) }]}>
        {title ? <AppText bold>{title}</AppText> : null}
        <AppText>{text}</AppText>
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.input,
    borderStartWidth: 4,
  },
  action: { maxWidth: '100%', marginStart: 'auto' },
  textColumn: { flexGrow: 1, flexShrink: 1 },
});
