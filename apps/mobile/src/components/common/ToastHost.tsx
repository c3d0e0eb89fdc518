import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, radius, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ToastCardProps = ToastConfigParams<unknown> & { tone: Tone; icon: IconName };

function ToastCard({ text1, text2, onPress, isVisible, tone, icon }: ToastCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="alert" testID="toast" style={styles.frame}>
      <Touchable onPress={onPress} style={[styles.toast, { borderStartColor: colors[tone].text }]}>
        <Icon name={icon} tone={tone} />
        <View style={styles.textColumn}>
          <AppText bold>{text1}</AppText>
          {text2 ? (
            <AppText variant="detail" tone="secondary" numberOfLines={3}>
              {text2}
            </AppText>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const KINDS: ToastConfig = {
  success: (toast) => <ToastCard {...toast} tone="success" icon="check-circle-outline" />,
  error: (toast) => <ToastCard {...toast} tone="error" icon="alert-circle-outline" />,
  info: (toast) => <ToastCard {...toast} tone="primary" icon="information-outline" />,
};

/** Toasts appear below the header, so they cover neither the back button nor the footer. */
export function ToastHost(): ReactNode {
  return <Toast config={KINDS} topOffset={useSafeAreaInsets().top + 60} />;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { width: '92%', maxWidth: 440 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderStartWidth: 5,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.divider}, 0 4px 16px ${colors.floatingShadow}`,
  },
  textColumn: { flex: 1 },
}));
