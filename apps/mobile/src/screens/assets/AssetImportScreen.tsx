import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@nearhand/shared/asset-files';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportPreviewCard } from '../../components/assets/ImportPreviewCard';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { useAssetImport } from '../../hooks/assets/useAssetImport';
import { useAction } from '../../hooks/useAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { openTab } from '../../navigation/navigation-ref';
import { saveImportTemplate } from '../../services/assets/asset-export';

function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  const saveTemplate = useAction(saveImportTemplate);
  return (
    <Card>
      <ListRow
        icon="file-table-outline"
        title={t('assets.import.guide.fileTitle')}
        detail={t('assets.import.guide.file', { rows: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_MEGABYTES })}
      />
      <ListRow
        icon="table-column"
        title={t('assets.import.guide.columnsTitle')}
        detail={t('assets.import.guide.columns')}
      />
      <ListRow
        icon="sync"
        title={t('assets.import.guide.updateTitle')}
        detail={t('assets.import.guide.update')}
      />
      <Button
        variant="tonal"
        icon="download"
        label={t('assets.import.template')}
        busy={saveTemplate.busy}
        onPress={saveTemplate.run}
      />
    </Card>
  );
}

export function AssetImportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grow = !useIsWideLayout();
  const { phase, preview, totals, importedCount, error, chooseFile, startUpload } = useAssetImport();
  const rowCount = preview?.rows.length ?? 0;
  const progressText = t('assets.import.progress', { imported: importedCount, total: rowCount });
  const showsPreview = preview !== null && phase !== 'done';

  const footer = (
    <>
      <Button
        grow={grow}
        testID="import-choose"
        variant={preview ? 'tonal' : 'filled'}
        icon="folder-open-outline"
        label={t(preview ? 'assets.import.chooseAnother' : 'assets.import.choose')}
        busy={phase === 'reading'}
        disabled={phase === 'uploading'}
        onPress={chooseFile}
      />
      {showsPreview && (
        <Button
          grow={grow}
          testID="import-start"
          label={t(error ? 'assets.import.resume' : 'assets.import.start')}
          busy={phase === 'uploading'}
          disabled={preview.errors.length > 0 || rowCount === 0}
          onPress={startUpload}
        />
      )}
    </>
  );
  return (
    <Screen title={t('assets.import.title')} maxWidth={760} footer={footer}>
      {error !== null && (
        <Notice
          testID="import-error"
          tone="error"
          icon="alert-circle-outline"
          title={importedCount > 0 ? progressText : undefined}
          text={error}
        />
      )}
      {phase === 'idle' && <ImportGuide />}
      {phase === 'reading' && <Skeleton />}
      {phase === 'uploading' && (
        <Card testID="import-progress">
          <AppText bold>{progressText}</AppText>
          <ProgressBar value={importedCount / rowCount} label={progressText} />
        </Card>
      )}
      {showsPreview && <ImportPreviewCard preview={preview} />}
      {phase === 'done' && (
        <EmptyState
          testID="import-done"
          icon="check"
          tone="success"
          title={t('assets.import.doneTitle')}
          message={t('assets.import.doneMessage', { ...totals })}
        >
          <Button
            icon="qrcode"
            label={t('assets.labels.title')}
            onPress={() => navigation.navigate('AssetLabels')}
          />
          <Button variant="text" label={t('assets.list.showAll')} onPress={() => openTab('Assets')} />
        </EmptyState>
      )}
    </Screen>
  );
}
