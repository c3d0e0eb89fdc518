import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetKnowledge } from '../../hooks/knowledge/useAssetKnowledge';
import { useOpenKnowledge } from '../../hooks/knowledge/useOpenKnowledge';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ItemSummary } from './ItemSummary';

/** The card of an asset's published manuals, videos and images. */
export function AssetKnowledge({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const items = useAssetKnowledge(assetId);
  const openKnowledge = useOpenKnowledge();
  return (
    <Card testID="asset-knowledge" title={t('common.tabs.knowledge')}>
      <AsyncContent inline live={items}>
        {(loadedItems) =>
          loadedItems.length === 0 ? (
            <AppText tone="secondary">{t('knowledge.assets.noItems')}</AppText>
          ) : (
            loadedItems.map((item) => (
              <ItemSummary key={item.id} item={item} onPress={() => openKnowledge(item.id)} />
            ))
          )
        }
      </AsyncContent>
      {items.loadMore && <Button variant="text" label={t('knowledge.showMore')} onPress={items.loadMore} />}
    </Card>
  );
}
