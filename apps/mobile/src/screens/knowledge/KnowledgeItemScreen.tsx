import { isEditor } from '@nearhand/shared/core';
import { isProcessed, type KnowledgeItem } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Screen } from '../../components/common/Screen';
import { DocumentItemView } from '../../components/knowledge/DocumentItemView';
import { ItemMenu } from '../../components/knowledge/ItemMenu';
import { ReviewActions } from '../../components/knowledge/ReviewActions';
import { StateBadge } from '../../components/knowledge/StateBadge';
import { UnprocessedItemView } from '../../components/knowledge/UnprocessedItemView';
import { VideoItemView } from '../../components/knowledge/VideoItemView';
import { useKnowledgeItem } from '../../hooks/knowledge/useKnowledgeItem';
import { useMember } from '../../hooks/useMember';
import { useParams } from '../../navigation/useParams';

const STATUS_MAX_WIDTH = 720;

export function KnowledgeItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { itemId, page, startSec } = useParams<'KnowledgeItem'>();
  const canEdit = isEditor(useMember().role);
  const live = useKnowledgeItem(itemId);
  const item = live.data;
  const hasContent = item ? isProcessed(item) : false;

  function renderItem(loadedItem: KnowledgeItem): ReactNode {
    if (!hasContent) return <UnprocessedItemView item={loadedItem} />;
    // The key resets the position when a link to another location updates this screen's parameters.
    const key = `${itemId}/${page}/${startSec}`;
    if (loadedItem.kind === 'video')
      return <VideoItemView key={key} item={loadedItem} initialSec={startSec} />;
    return <DocumentItemView key={key} item={loadedItem} initialPage={page} />;
  }

  return (
    <Screen
      testID="knowledge-item-screen"
      title={item?.title ?? t('common.tabs.knowledge')}
      scroll={!hasContent}
      maxWidth={hasContent ? undefined : STATUS_MAX_WIDTH}
      actions={
        item &&
        canEdit && (
          <>
            <StateBadge state={item.state} />
            <ItemMenu item={item} />
          </>
        )
      }
      footer={item && canEdit && hasContent && <ReviewActions item={item} />}
    >
      <AsyncContent live={live}>{renderItem}</AsyncContent>
    </Screen>
  );
}
