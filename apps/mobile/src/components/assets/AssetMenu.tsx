import type { Asset } from '@nearhand/shared/assets';
import { isEditor } from '@nearhand/shared/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import { OverflowMenu } from '../common/OverflowMenu';
import { AssetFilesSheet } from './AssetFilesSheet';
import { AssetFormSheet } from './AssetFormSheet';
import { DeleteAssetSheet } from './DeleteAssetSheet';

/** The actions on one asset that the member's role allows, with their sheets. */
export function AssetMenu({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const [openSheet, setOpenSheet] = useState<'form' | 'files' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <OverflowMenu
        testID="asset-menu"
        title={asset.tag}
        items={[
          isEditor(role) && {
            icon: 'pencil-outline',
            label: t('assets.form.editTitle'),
            onPress: () => setOpenSheet('form'),
          },
          isEditor(role) && {
            icon: 'cube-outline',
            label: t('assets.files.title'),
            onPress: () => setOpenSheet('files'),
          },
          {
            icon: 'qrcode',
            label: t('assets.labels.printOne'),
            onPress: () => navigation.navigate('AssetLabels', { assetId: asset.id }),
          },
          role === 'admin' && {
            icon: 'delete-outline',
            tone: 'error',
            label: t('assets.delete.action'),
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'form' && <AssetFormSheet source={asset} onClose={closeSheet} />}
      {openSheet === 'files' && <AssetFilesSheet asset={asset} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAssetSheet asset={asset} onClose={closeSheet} />}
    </>
  );
}
