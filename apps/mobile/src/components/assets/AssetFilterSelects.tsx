import type { AssetFilter, AssetGroup } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetCatalog } from '../../hooks/assets/useAssetCatalog';
import type { Option } from '../common/ChipGroup';
import type { FieldProps } from '../common/Field';
import { Select } from '../common/Select';

export interface AssetFilterProps {
  filter: AssetFilter;
  onChange: (filter: AssetFilter) => void;
}

function buildOptions(allLabel: string, groups: AssetGroup[]): Option<string | null>[] {
  return [{ value: null, label: allLabel }, ...groups.map(({ name }) => ({ value: name, label: name }))];
}

export function AssetFilterSelects({
  filter,
  onChange,
  ...field
}: AssetFilterProps & Pick<FieldProps, 'hideLabel' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const { sites, types } = useAssetCatalog();
  return (
    <>
      <Select
        {...field}
        testID="site-filter"
        label={t('assets.fields.site')}
        options={buildOptions(t('assets.list.allSites'), sites)}
        value={filter.site}
        onChange={(site) => onChange({ ...filter, site })}
      />
      <Select
        {...field}
        testID="type-filter"
        label={t('assets.fields.type')}
        options={buildOptions(t('assets.list.allTypes'), types)}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </>
  );
}
