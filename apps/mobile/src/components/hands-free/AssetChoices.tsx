import { describeAsset, type Asset } from '@nearhand/shared/assets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SelectableList } from './SelectableList';

export function AssetChoices({
  assets,
  onEndReached,
}: {
  assets: Asset[];
  onEndReached?: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const items = assets.map((asset) => ({
    id: asset.id,
    title: asset.name,
    detail: describeAsset(asset),
    onSelect: () => navigation.navigate('AssetDetail', { assetId: asset.id }),
  }));
  return <SelectableList items={items} onEndReached={onEndReached} />;
}
