import { ASSET_FILE_FIELDS, type Asset, type AssetFileKind } from '@nearhand/shared/assets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetFile } from '../../hooks/assets/useAssetFile';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

const FILE_ICONS = { photo: 'image-outline', model: 'cube-outline' } as const;

function AssetFileSection({ asset, kind }: { asset: Asset; kind: AssetFileKind }): ReactNode {
  const { t } = useTranslation();
  const { uploadFile, removeFile, progress } = useAssetFile(asset.id, kind);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasFile = asset[ASSET_FILE_FIELDS[kind]] !== null;
  return (
    <>
      <ListRow
        icon={hasFile ? 'check' : FILE_ICONS[kind]}
        tone={hasFile ? 'success' : 'primary'}
        title={t(`assets.files.${kind}.title`)}
        detail={t(`assets.files.${kind}.formats`)}
      />
      {progress !== null && <ProgressBar value={progress} label={t('assets.files.uploading')} />}
      <Row wrap>
        <Button
          grow
          testID={`upload-${kind}`}
          variant="tonal"
          icon="upload"
          label={t(`assets.files.${kind}.${hasFile ? 'replace' : 'upload'}`)}
          busy={uploadFile.busy}
          onPress={uploadFile.run}
        />
        {hasFile && (
          <Button
            testID={`remove-${kind}`}
            variant="text"
            tone="error"
            label={t('assets.files.remove')}
            disabled={uploadFile.busy}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </Row>
      <ConfirmSheet
        visible={isConfirmingRemoval}
        title={t(`assets.files.${kind}.title`)}
        message={t('assets.files.removeMessage')}
        confirmLabel={t('assets.files.remove')}
        onConfirm={removeFile}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

export function AssetFilesSheet({ asset, onClose }: { asset: Asset; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      dialog
      title={t('assets.files.title')}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={onClose} />}
    >
      <AssetFileSection asset={asset} kind="photo" />
      <AssetFileSection asset={asset} kind="model" />
    </Sheet>
  );
}
