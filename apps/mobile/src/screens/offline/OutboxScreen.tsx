import { needsAttention } from '@nearhand/shared/offline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { useContentPadding } from '../../components/common/useContentPadding';
import { BundleRow } from '../../components/offline/BundleRow';
import { OutboxEntryCard } from '../../components/offline/OutboxEntryCard';
import { useConnection } from '../../hooks/offline/useConnection';
import { useOfflineBundles } from '../../hooks/offline/useOfflineBundles';
import { useOutbox, useOutboxActions } from '../../hooks/offline/useOutbox';
import { useAction } from '../../hooks/useAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme';

function BundlesCard(): ReactNode {
  const { t } = useTranslation();
  const { bundles } = useOfflineBundles();
  return (
    <Card title={t('offline.bundles.title')}>
      {bundles.map((bundle) => (
        <BundleRow key={JSON.stringify(bundle.site)} bundle={bundle} />
      ))}
      <AppText variant="detail" tone="secondary">
        {t('offline.bundles.hint')}
      </AppText>
    </Card>
  );
}

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const contentPadding = useContentPadding();
  const { online } = useConnection();
  const { isLoaded, unsentEntries, unreadableCount } = useOutbox();
  const retry = useAction(useOutboxActions().retry);
  const sortedEntries = [
    ...unsentEntries.filter(needsAttention),
    ...unsentEntries.filter((entry) => !needsAttention(entry)),
  ];
  const hasErrors = unsentEntries.some(({ lastError }) => lastError !== null);

  return (
    <Screen
      testID="outbox-screen"
      title={t('offline.outbox.title')}
      scroll={false}
      maxWidth={760}
      footer={
        hasErrors && (
          <Button
            grow={!isWide}
            testID="retry-all"
            icon="refresh"
            label={t('offline.outbox.retryAll')}
            disabled={!online}
            busy={retry.busy}
            onPress={retry.run}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={sortedEntries}
        windowSize={5}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OutboxEntryCard entry={item} />}
        contentContainerStyle={[
          styles.content,
          contentPadding,
          { paddingBottom: spacing.lg + insets.bottom },
        ]}
        ListHeaderComponent={
          <View style={styles.header}>
            {unreadableCount > 0 && (
              <Notice
                tone="warning"
                icon="alert-outline"
                text={t('offline.outbox.unreadable', { total: unreadableCount })}
              />
            )}
            {unsentEntries.length > 0 && (
              <AppText variant="section">
                {t('offline.outbox.waiting', { total: unsentEntries.length })}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              testID="outbox-empty"
              icon="cloud-check-outline"
              tone="success"
              title={t('offline.outbox.emptyTitle')}
              message={t('offline.outbox.emptyMessage')}
            />
          ) : (
            <Skeleton cards={2} />
          )
        }
        ListFooterComponent={<BundlesCard />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: { gap: spacing.md },
});
