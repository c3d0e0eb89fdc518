import type { AssetFilter, AssetGroup } from '@nearhand/shared/assets';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetCatalog } from '../../hooks/assets/useAssetCatalog';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipStrip } from '../common/ChipStrip';
import { Sheet } from '../common/Sheet';
import { AssetFilterSelects, type AssetFilterProps } from './AssetFilterSelects';

const MAX_CHIPS_PER_FIELD = 4;

/** The largest groups, preceded by the selected one if it is not among them. */
function selectChipNames(groups: AssetGroup[], selected: string | null): string[] {
  const names = groups.slice(0, MAX_CHIPS_PER_FIELD).map(({ name }) => name);
  return selected === null || names.includes(selected) ? names : [selected, ...names];
}

/** The phone's site and type filters. `children` are rendered before them. */
export function AssetFilterChips({
  filter,
  onChange,
  children,
}: PropsWithChildren<AssetFilterProps>): ReactNode {
  const { t } = useTranslation();
  const { sites, types } = useAssetCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function renderChips(field: keyof AssetFilter, groups: AssetGroup[]): ReactNode {
    return selectChipNames(groups, filter[field]).map((name) => (
      <Chip
        key={name}
        label={name}
        icon={field === 'site' ? 'map-marker-outline' : undefined}
        selected={filter[field] === name}
        onPress={() => onChange({ ...filter, [field]: filter[field] === name ? null : name })}
      />
    ));
  }

  return (
    <>
      <ChipStrip>
        {Math.max(sites.length, types.length) > MAX_CHIPS_PER_FIELD && (
          <Chip icon="tune-variant" label={t('assets.list.filters')} onPress={() => setIsSheetOpen(true)} />
        )}
        {children}
        {renderChips('site', sites)}
        {renderChips('type', types)}
      </ChipStrip>
      <Sheet
        visible={isSheetOpen}
        title={t('assets.list.filters')}
        onClose={closeSheet}
        footer={<Button grow label={t('common.done')} onPress={closeSheet} />}
      >
        <AssetFilterSelects filter={filter} onChange={onChange} />
      </Sheet>
    </>
  );
}
