import { canRetryItem, type KnowledgeItem } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ItemSummary } from './ItemSummary';
import { JobStatus } from './JobStatus';

/** An item that is processing or has failed. */
export function UnprocessedItemView({ item }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(useItemActions(item).retryItem);
  const canRetry = canRetryItem(item, useNow());
  return (
    <Card>
      <ItemSummary item={{ ...item, title: item.fileName }} />
      <JobStatus item={item} />
      {canRetry ? (
        <Button
          testID="retry-knowledge"
          icon="refresh"
          label={t('common.retry')}
          busy={retry.busy}
          onPress={retry.run}
        />
      ) : (
        <AppText>{t('knowledge.item.processingHint')}</AppText>
      )}
    </Card>
  );
}
