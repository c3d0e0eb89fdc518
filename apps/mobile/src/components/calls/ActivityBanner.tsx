import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

interface ActivityBannerProps {
  icon: IconName;
  tone: Tone;
  text: string;
  onStop: () => unknown;
  testID: string;
}

/** Shows an ongoing activity on this device, with a one-tap Stop. */
export function ActivityBanner({ icon, tone, text, onStop, testID }: ActivityBannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row testID={testID} style={[styles.banner, { backgroundColor: colors[tone].fill }]}>
      <Icon name={icon} size={20} tone="onFill" />
      <AppText variant="label" tone="onFill" aria-live="polite" style={styles.text}>
        {text}
      </AppText>
      <Button variant="tonal" tone={tone} label={t('calls.stop')} onPress={onStop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.xs, paddingStart: spacing.md, borderRadius: radius.card },
  text: { flex: 1 },
});
