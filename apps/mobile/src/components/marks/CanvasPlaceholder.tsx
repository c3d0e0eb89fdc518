import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { makeStyles, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

interface CanvasPlaceholderProps {
  /** Without an error it shows a spinner. */
  error?: string | null;
  onRetry?: () => void;
}

/** Covers a canvas whose image is loading or has failed to load. */
export function CanvasPlaceholder({ error, onRetry }: CanvasPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (!error) {
    return (
      <View testID="canvas-loading" style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.stage.text} />
      </View>
    );
  }
  return (
    <View testID="canvas-error" style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon name="file-alert-outline" size={40} tone="onFill" />
      <AppText role="alert" tone="onFill" center>
        {error}
      </AppText>
      {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    backgroundColor: colors.stage.background,
  },
}));
