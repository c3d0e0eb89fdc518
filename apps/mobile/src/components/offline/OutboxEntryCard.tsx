import { translateMessage } from '@nearhand/shared/i18n';
import { MAX_RETRY_COUNT, needsAttention, type OutboxEntry } from '@nearhand/shared/offline';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../hooks/offline/useConnection';
import { useFormatSize } from '../../hooks/offline/useFormatSize';
import { useOutboxActions, useOutboxEntry } from '../../hooks/offline/useOutbox';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { CaptureThumbnail } from './CaptureThumbnail';
import { getEntryDisplay } from './delivery-display';

function EntrySummary({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const formatSize = useFormatSize();
  if (entry.kind === 'run') {
    const { instructionTitle, assetTag, answers, startedAt } = entry.run;
    return (
      <ListRow
        icon="clipboard-list-outline"
        title={[instructionTitle, assetTag].filter(Boolean).join(' · ')}
        detail={`${t('offline.outbox.answers', { total: answers.length })} · ${formatDateTime(startedAt)}`}
      />
    );
  }
  const { capture } = entry;
  const typeName = t(`offline.capture.${capture.type}`);
  return (
    <ListRow
      leading={<CaptureThumbnail capture={capture} style={styles.thumbnail} />}
      title={capture.label ?? typeName}
      detail={`${typeName} · ${formatSize(capture.size)} · ${formatDateTime(capture.takenAt)}`}
    />
  );
}

function EntryActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  const actions = useOutboxActions();
  const retry = useAction(() => actions.retry(entry.id));
  const exportEntry = useAction(() => actions.exportEntry(entry));
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  return (
    <Row wrap>
      <Button
        testID="retry-entry"
        variant="tonal"
        icon="refresh"
        label={t('common.retry')}
        disabled={!online}
        onPress={retry.run}
      />
      <Button
        testID="export-entry"
        variant="tonal"
        icon="export-variant"
        label={t('offline.outbox.export')}
        busy={exportEntry.busy}
        onPress={exportEntry.run}
      />
      {entry.status === 'rejected' && (
        <IconButton
          testID="discard-entry"
          icon="delete-outline"
          tone="error"
          label={t('common.discard')}
          onPress={() => setConfirmingDiscard(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirmingDiscard}
        title={t('offline.outbox.discardTitle')}
        message={t('offline.outbox.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => actions.discard(entry.id)}
        onClose={() => setConfirmingDiscard(false)}
      />
    </Row>
  );
}

export const OutboxEntryCard = memo(function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { progress } = useOutboxEntry(entry.kind, entry.kind === 'run' ? entry.run.id : entry.capture.id);
  const display = getEntryDisplay(entry, progress, t);
  const isRetrying = entry.kind === 'capture' && entry.status === 'pending' && entry.failureCount > 0;
  return (
    <Card testID={`outbox-${entry.kind}`}>
      <EntrySummary entry={entry} />
      <Row wrap>
        <Badge {...display} />
        {isRetrying && (
          <AppText variant="detail" tone="secondary">
            {t('offline.outbox.retryCount', { current: entry.failureCount, total: MAX_RETRY_COUNT })}
          </AppText>
        )}
      </Row>
      {progress !== undefined && <ProgressBar value={progress} label={display.label} />}
      {entry.lastError && (
        <>
          <AppText tone={needsAttention(entry) ? 'error' : 'secondary'}>
            {translateMessage(t, entry.lastError.messageKey, entry.lastError.values)}
          </AppText>
          <EntryActions entry={entry} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44 } });
