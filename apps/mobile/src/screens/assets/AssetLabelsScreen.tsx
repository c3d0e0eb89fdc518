import {
  buildLabelSheetsHtml,
  getLabelsPerSheet,
  LABEL_STOCKS,
  splitIntoPrintJobs,
  type LabelStock,
} from '@nearhand/shared/asset-labels';
import type { Asset, AssetFilter } from '@nearhand/shared/assets';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetFilterSelects } from '../../components/assets/AssetFilterSelects';
import { LabelPreview } from '../../components/assets/LabelPreview';
import { AppText } from '../../components/common/AppText';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Select } from '../../components/common/Select';
import { useLabelAssets } from '../../hooks/assets/useLabelAssets';
import { useAction } from '../../hooks/useAction';
import { useParams } from '../../navigation/useParams';
import { printHtml } from '../../services/assets/print-html';

const STOCK_NAMES = Object.keys(LABEL_STOCKS) as LabelStock[];

function PrintJobs({ assets, stock }: { assets: Asset[]; stock: LabelStock }): ReactNode {
  const { t } = useTranslation();
  const jobs = useMemo(() => splitIntoPrintJobs(assets, stock), [assets, stock]);
  const printJob = useAction((job: Asset[]) =>
    printHtml({
      html: buildLabelSheetsHtml(job, stock, t('assets.labels.documentTitle')),
      page: LABEL_STOCKS[stock].page,
    }),
  );
  const firstAsset = jobs[0]?.[0];
  if (!firstAsset) {
    return (
      <EmptyState
        icon="qrcode"
        tone="neutral"
        title={t('assets.labels.emptyTitle')}
        message={t('assets.labels.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card>
        <LabelPreview asset={firstAsset} />
        <AppText testID="label-summary" tone="secondary">
          {t('assets.labels.summary', {
            labels: assets.length,
            sheets: Math.ceil(assets.length / getLabelsPerSheet(stock)),
          })}
        </AppText>
      </Card>
      <Notice icon="information-outline" text={t('assets.labels.scaleHint')} />
      {jobs.map((job, index) => (
        <Button
          key={index}
          testID={`print-labels-${index + 1}`}
          icon="printer-outline"
          label={
            jobs.length === 1
              ? t('assets.labels.print')
              : t('assets.labels.printPart', { part: index + 1, total: jobs.length })
          }
          disabled={printJob.busy}
          onPress={() => printJob.run(job)}
        />
      ))}
    </>
  );
}

interface LabelSheetsProps {
  assetId: string | undefined;
  filter: AssetFilter;
  stock: LabelStock;
}

function LabelSheets({ assetId, filter, stock }: LabelSheetsProps): ReactNode {
  const assets = useLabelAssets(assetId, filter);
  return (
    <AsyncContent live={assets} skeletonCards={1}>
      {(loadedAssets) => <PrintJobs assets={loadedAssets} stock={stock} />}
    </AsyncContent>
  );
}

export function AssetLabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const { assetId, site = null, type = null } = useParams<'AssetLabels'>();
  const [filter, setFilter] = useState<AssetFilter>({ site, type });
  const [stock, setStock] = useState<LabelStock>('a4Small');
  // Preparing reads every matching asset, so it waits until the user has chosen the filter.
  const [preparedFilter, setPreparedFilter] = useState<AssetFilter | null>(null);
  return (
    <Screen title={t(assetId ? 'assets.labels.printOne' : 'assets.labels.title')} maxWidth={640}>
      <Card>
        {!assetId && <AssetFilterSelects filter={filter} onChange={setFilter} />}
        <Select
          testID="label-stock"
          label={t('assets.labels.stock')}
          options={STOCK_NAMES.map((value) => ({ value, label: t(`assets.labels.stocks.${value}`) }))}
          value={stock}
          onChange={setStock}
        />
      </Card>
      {assetId || preparedFilter === filter ? (
        <LabelSheets assetId={assetId} filter={filter} stock={stock} />
      ) : (
        <Button
          testID="prepare-labels"
          icon="qrcode"
          label={t('assets.labels.prepare')}
          onPress={() => setPreparedFilter(filter)}
        />
      )}
    </Screen>
  );
}
