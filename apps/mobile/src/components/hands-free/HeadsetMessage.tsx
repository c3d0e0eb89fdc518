import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import type { TextTone } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { HeadsetText } from './HeadsetText';

interface HeadsetMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: TextTone;
}

export function HeadsetMessage({ icon, title, message, tone, children }: HeadsetMessageProps): ReactNode {
  const { textScale } = useTheme();
  return (
    <View style={styles.container}>
      <Icon name={icon} tone={tone} size={60 * textScale} />
      <HeadsetText variant="title" size={32} center numberOfLines={2}>
        {title}
      </HeadsetText>
      {message ? (
        <HeadsetText variant="label" bold={false} center numberOfLines={3}>
          {message}
        </HeadsetText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
