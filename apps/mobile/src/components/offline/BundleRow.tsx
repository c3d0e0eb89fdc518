import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../hooks/offline/useConnection';
import { useFormatSize } from '../../hooks/offline/useFormatSize';
import { useOfflineBundles } from '../../hooks/offline/useOfflineBundles';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { BundleStatus } from '../../store/offline/bundles.slice';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';

export function BundleRow({ bundle }: { bundle: BundleStatus }): ReactNode {
  const { site, isComplete, savedAt, sizeBytes, progress, error } = bundle;
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const formatSize = useFormatSize();
  const { online } = useConnection();
  const { saveBundle, removeSite } = useOfflineBundles();
  const update = useAction(saveBundle);
  const remove = useAction(removeSite);
  const name = site ?? t('offline.bundles.instructions');

  function describeStatus(): string {
    if (progress?.totalCount === 0) return t('offline.bundles.preparing');
    if (progress)
      return t('offline.bundles.progress', {
        current: progress.completedCount,
        total: progress.totalCount,
        size: formatSize(progress.sizeBytes),
      });
    if (!isComplete) return t('offline.bundles.incomplete');
    return t('offline.bundles.ready', { size: formatSize(sizeBytes), age: formatRelativeTime(savedAt) });
  }

  return (
    <View testID={site === null ? 'instructions-bundle' : 'site-bundle'} style={styles.bundle}>
      <ListRow
        title={name}
        detail={describeStatus()}
        icon={isComplete ? 'check-circle-outline' : 'download-outline'}
        tone={isComplete ? 'success' : 'warning'}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="refresh"
              tone="primary"
              label={t('offline.bundles.update', { name })}
              disabled={!online || progress !== null}
              onPress={() => update.run(site)}
            />
            {site !== null && (
              <IconButton
                icon="delete-outline"
                tone="error"
                label={t('offline.bundles.remove', { name })}
                disabled={progress !== null}
                onPress={() => remove.run(site)}
              />
            )}
          </View>
        }
      />
      {progress && (
        <ProgressBar label={name} value={progress.completedCount / Math.max(1, progress.totalCount)} />
      )}
      {error !== null && (
        <AppText variant="detail" tone="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bundle: { gap: spacing.sm }, actions: { flexDirection: 'row' } });
