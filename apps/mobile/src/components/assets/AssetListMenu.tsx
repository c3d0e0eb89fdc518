import type { AssetFilter } from '@nearhand/shared/assets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { exportAssets } from '../../services/assets/asset-export';
import { showToast } from '../../services/toast';
import { OverflowMenu } from '../common/OverflowMenu';

/** Bulk actions for authors and admins. Export and labels apply to the assets that match `filter`. */
export function AssetListMenu({ filter }: { filter: AssetFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, role } = useMember();
  const exportCsv = useAction(() => {
    showToast('info', t('assets.list.exporting'));
    return exportAssets(orgId, filter);
  });
  const labelParams = {
    ...(filter.site && { site: filter.site }),
    ...(filter.type && { type: filter.type }),
  };
  return (
    <OverflowMenu
      testID="asset-list-menu"
      items={[
        {
          icon: 'file-import-outline',
          label: t('assets.import.title'),
          onPress: () => navigation.navigate('AssetImport'),
        },
        { icon: 'file-export-outline', label: t('assets.list.export'), onPress: exportCsv.run },
        {
          icon: 'qrcode',
          label: t('assets.labels.title'),
          onPress: () => navigation.navigate('AssetLabels', labelParams),
        },
        role === 'admin' && {
          icon: 'access-point',
          label: t('assets.broker.title'),
          onPress: () => navigation.navigate('SensorSettings'),
        },
      ]}
    />
  );
}
