import { describeAsset, type Asset } from '@nearhand/shared/assets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Paged } from '../../hooks/usePaged';
import { AppText } from '../common/AppText';
import { RecordList } from '../common/RecordList';
import { AssetBadges } from './AssetBadges';

interface AssetListProps {
  list: Paged<Asset>;
  header: ReactNode;
  empty: ReactNode;
}

function renderCard(asset: Asset): ReactNode {
  return (
    <>
      <View>
        <AppText variant="title">{asset.name}</AppText>
        <AppText variant="detail" tone="secondary">
          {describeAsset(asset)}
        </AppText>
      </View>
      <AssetBadges asset={asset} />
    </>
  );
}

export function AssetList(props: AssetListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordList
      {...props}
      renderCard={renderCard}
      columns={[
        { title: t('assets.fields.name'), flex: 2, renderCell: ({ name }) => name },
        { title: t('assets.fields.tag'), renderCell: ({ tag }) => tag },
        { title: t('assets.fields.type'), renderCell: ({ type }) => type },
        { title: t('assets.fields.site'), renderCell: ({ site }) => site },
        { title: t('assets.list.status'), flex: 1.5, renderCell: (asset) => <AssetBadges asset={asset} /> },
      ]}
      getItemTestID={({ tag }) => `asset-${tag}`}
      onPress={({ id }) => navigation.navigate('AssetDetail', { assetId: id })}
    />
  );
}
