import type { Asset } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetDeletion } from '../../hooks/assets/useAssetDeletion';
import { useFormatters } from '../../hooks/useFormatters';
import { openTab } from '../../navigation/navigation-ref';
import { showToast } from '../../services/toast';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

/** Confirms a deletion. Runs in progress block it until they finish or are written off. */
export function DeleteAssetSheet({ asset, onClose }: { asset: Asset; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { blockingRuns, writeOff, confirmDeletion } = useAssetDeletion(asset.id, () => {
    showToast('success', t('assets.delete.done', { tag: asset.tag }));
    openTab('Assets');
  });

  const footer = (
    <>
      <Button grow variant="tonal" label={t('common.cancel')} onPress={onClose} />
      <Button
        grow
        testID="confirm"
        tone="error"
        label={t('common.delete')}
        disabled={blockingRuns.data?.length !== 0}
        busy={confirmDeletion.busy}
        onPress={confirmDeletion.run}
      />
    </>
  );
  return (
    <Sheet
      visible
      dialog
      testID="delete-asset"
      title={t('assets.delete.title', { tag: asset.tag })}
      footer={footer}
      onClose={onClose}
    >
      <AsyncContent inline live={blockingRuns} skeletonCards={1}>
        {(runs) =>
          runs.length === 0 ? (
            <AppText>{t('assets.delete.message', { name: asset.name })}</AppText>
          ) : (
            <Notice
              tone="warning"
              title={t('assets.delete.blockedTitle')}
              text={t('assets.delete.blockedMessage')}
            />
          )
        }
      </AsyncContent>
      {blockingRuns.data?.map(({ runId, title, technicianName, startedAt }) => (
        <ListRow
          key={runId}
          title={title}
          detail={t('assets.delete.startedBy', { name: technicianName, age: formatRelativeTime(startedAt) })}
          trailing={
            <Button
              variant="tonal"
              tone="warning"
              label={t('assets.delete.writeOff')}
              disabled={writeOff.busy}
              onPress={() => writeOff.run(runId)}
            />
          }
        />
      ))}
    </Sheet>
  );
}
