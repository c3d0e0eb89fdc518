import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../hooks/offline/useConnection';
import { useSyncWarnings } from '../../hooks/offline/useSyncWarnings';
import { useUnsentCount } from '../../hooks/offline/useUnsentCount';
import { navigationRef } from '../../navigation/navigation-ref';
import { MAX_HEADER_TEXT_SCALE, spacing, touchTarget, useTheme, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface BannerRowProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
  trailingText?: string;
  onPress?: () => void;
  testID: string;
}

function BannerRow({ tone, icon, title, detail, trailingText, onPress, testID }: BannerRowProps): ReactNode {
  const { colors } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      testID={testID}
      {...(onPress && { onPress })}
      style={[styles.row, { backgroundColor: colors[tone].fill }]}
    >
      <Icon name={icon} tone="onFill" />
      <View style={styles.text}>
        <AppText maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE} bold tone="onFill">
          {title}
        </AppText>
        <AppText maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE} variant="detail" tone="onFill">
          {detail}
        </AppText>
      </View>
      {trailingText ? (
        <AppText maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE} bold tone="onFill">
          {trailingText}
        </AppText>
      ) : null}
    </Frame>
  );
}

function openOutbox(): void {
  navigationRef.navigate('Outbox');
}

/** Reports a lost connection, work that failed to send, and low storage. Empty when there is nothing to report. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  const isOutboxOpen = useContext(NavigationRouteContext)?.name === 'Outbox';
  const unsentCount = useUnsentCount();
  const { hasFailures, storageWarning, dismissStorageWarning } = useSyncWarnings();
  return (
    <View aria-live="polite">
      {!online && (
        <BannerRow
          testID="connection-banner"
          tone="error"
          icon="cloud-off-outline"
          title={t('offline.banner.offline')}
          detail={t('offline.banner.offlineDetail')}
          trailingText={unsentCount > 0 ? t('offline.banner.queued', { total: unsentCount }) : undefined}
          onPress={isOutboxOpen ? undefined : openOutbox}
        />
      )}
      {online && hasFailures && !isOutboxOpen && (
        <BannerRow
          testID="sync-failure-banner"
          tone="warning"
          icon="cloud-alert"
          title={t('offline.banner.failed')}
          detail={t('offline.banner.failedDetail')}
          onPress={openOutbox}
        />
      )}
      {storageWarning && (
        <BannerRow
          testID="storage-banner"
          tone="warning"
          icon="harddisk"
          title={t(`offline.banner.${storageWarning}`)}
          detail={t(`offline.banner.${storageWarning}Detail`)}
          trailingText={t('common.close')}
          onPress={dismissStorageWarning}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: touchTarget.normal,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
