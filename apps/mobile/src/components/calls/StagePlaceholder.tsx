import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

interface StagePlaceholderProps extends PropsWithChildren {
  name?: string;
  message: string;
  /** Leaves the thumbnails of the video surface underneath visible. */
  isTransparent?: boolean;
}

/** Fills the stage while there is no video to show. */
export function StagePlaceholder({
  name,
  message,
  isTransparent,
  children,
}: StagePlaceholderProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      testID="stage-placeholder"
      style={[StyleSheet.absoluteFill, styles.placeholder, !isTransparent && styles.opaque]}
    >
      {name ? <Avatar name={name} size={96} /> : null}
      <AppText variant="title" tone="onFill" center aria-live="polite">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  opaque: { backgroundColor: colors.stage.background },
}));
