import { describeAsset } from '@nearhand/shared/assets';
import { translateMessage } from '@nearhand/shared/i18n';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../services/assets/asset-import';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

const PAGE_SIZE = 25;

/** Lists the row errors of a file, or its rows if it has no error. */
export function ImportPreviewCard({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { fileName, rows, errors, existingTags } = preview;
  const remainingCount = (errors.length || rows.length) - visibleCount;
  const showMoreButton = remainingCount > 0 && (
    <Button
      variant="text"
      label={t('assets.import.showMore', { remaining: remainingCount })}
      onPress={() => setVisibleCount(visibleCount * 2)}
    />
  );

  if (errors.length > 0) {
    return (
      <Card testID="import-errors" title={fileName}>
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t('assets.import.blockedTitle')}
          text={t('assets.import.blockedMessage')}
        />
        {errors.slice(0, visibleCount).map(({ row, column, messageKey, values }, index) => (
          <AppText key={index} selectable>
            {t(column ? 'assets.import.cellError' : 'assets.import.rowError', {
              row,
              column,
              message: translateMessage(t, messageKey, values),
            })}
          </AppText>
        ))}
        {showMoreButton}
      </Card>
    );
  }
  return (
    <Card testID="import-preview" title={fileName}>
      <AppText tone="secondary">
        {t('assets.import.summary', {
          created: rows.length - existingTags.size,
          existing: existingTags.size,
        })}
      </AppText>
      {rows.slice(0, visibleCount).map(({ row, asset }) => (
        <ListRow
          key={row}
          title={asset.name}
          detail={describeAsset({ type: '', site: '', ...asset })}
          trailing={
            existingTags.has(asset.tag) ? (
              <Badge tone="primary" label={t('assets.import.update')} />
            ) : (
              <Badge tone="success" label={t('assets.import.new')} />
            )
          }
        />
      ))}
      {showMoreButton}
    </Card>
  );
}
