import type { Asset } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetInstructions } from '../../hooks/instructions/useAssetInstructions';
import { useStartRun } from '../../hooks/instructions/useStartRun';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Card } from '../common/Card';
import { InstructionRow } from './InstructionRow';

export function AssetInstructions({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const startRun = useStartRun();
  return (
    <AsyncContent live={useAssetInstructions(asset)} skeletonCards={1}>
      {(instructions) => (
        <Card testID="asset-instructions" title={t('common.tabs.instructions')}>
          {instructions.length === 0 && <AppText tone="secondary">{t('instructions.noneForAsset')}</AppText>}
          {instructions.map((instruction) => (
            <InstructionRow
              key={instruction.id}
              instruction={instruction}
              onPress={() => startRun.run(instruction, asset)}
            />
          ))}
        </Card>
      )}
    </AsyncContent>
  );
}
