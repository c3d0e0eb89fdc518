import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import type { IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Tells the user the next action. */
  message: string;
  tone?: Tone;
  testID?: string;
}

/** `children` are the action buttons. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  testID = 'empty-state',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View testID={testID} style={styles.empty}>
      <Avatar icon={icon} tone={tone} size={72} />
      <AppText variant="section" center>
        {title}
      </AppText>
      <AppText tone="secondary" center style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  message: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
