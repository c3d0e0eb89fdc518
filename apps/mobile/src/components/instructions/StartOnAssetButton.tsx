import { describeAsset } from '@nearhand/shared/assets';
import { getInstructionScope, type Instruction, type RunAsset } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '../../hooks/assets/useAsset';
import { useAssetCatalog } from '../../hooks/assets/useAssetCatalog';
import { useAssetSearch } from '../../hooks/assets/useAssetSearch';
import { useStartRun } from '../../hooks/instructions/useStartRun';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SearchPickerSheet } from './SearchPickerSheet';

interface RunAssetPickerProps {
  instruction: Instruction;
  onSelect: (asset: RunAsset | null) => void;
  onClose: () => void;
}

function RunAssetPicker({ instruction, onSelect, onClose }: RunAssetPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The asset filter is case-sensitive and a scope is not, so the catalog's spelling of the type is used.
  const catalogType = useAssetCatalog().types.find(
    ({ name }) => getInstructionScope({ assetId: null, assetType: name }) === instruction.scope,
  );
  const results = useAssetSearch(query, { site: null, type: catalogType?.name ?? instruction.assetType });
  return (
    <SearchPickerSheet
      title={t('instructions.detail.chooseAsset')}
      icon="engine-outline"
      query={query}
      results={results}
      describeItem={(asset) => ({ title: asset.name, detail: describeAsset(asset) })}
      onQueryChange={setQuery}
      onSelect={onSelect}
      onClose={onClose}
    >
      {instruction.assetType === null && (
        <ListRow
          testID="start-without-asset"
          icon="minus"
          tone="neutral"
          title={t('instructions.detail.noAsset')}
          trailing={false}
          onPress={() => onSelect(null)}
        />
      )}
    </SearchPickerSheet>
  );
}

/** Starts `instruction` on its linked asset, or asks which asset to run it on. */
export function StartOnAssetButton({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useTranslation();
  const linkedAsset = useAsset(instruction.assetId);
  const startRun = useStartRun();
  const isWide = useIsWideLayout();
  const [isPicking, setIsPicking] = useState(false);

  function startOnAsset(asset: RunAsset | null): void {
    setIsPicking(false);
    void startRun.run(instruction, asset);
  }

  return (
    <>
      <Button
        grow={!isWide}
        testID="start-instruction"
        icon="play"
        label={t('instructions.start')}
        busy={startRun.busy || (instruction.assetId !== null && linkedAsset.status === 'loading')}
        onPress={() => (linkedAsset.data ? startOnAsset(linkedAsset.data) : setIsPicking(true))}
      />
      {isPicking && (
        <RunAssetPicker
          instruction={instruction}
          onSelect={startOnAsset}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
