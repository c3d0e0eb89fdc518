import type { Asset } from '@nearhand/shared/assets';
import { isEditor } from '@nearhand/shared/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetInstructions } from '../../hooks/instructions/useAssetInstructions';
import { useStartRun } from '../../hooks/instructions/useStartRun';
import { useMember } from '../../hooks/useMember';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { InstructionRow } from './InstructionRow';
import { NewInstructionSheet } from './NewInstructionSheet';

export function AssetInstructions({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const startRun = useStartRun();
  const canEdit = isEditor(useMember().role);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <AsyncContent inline live={useAssetInstructions(asset)} skeletonCards={1}>
      {(instructions) => (
        <Card testID="asset-instructions" title={t('common.tabs.instructions')}>
          {instructions.length === 0 && <AppText tone="secondary">{t('instructions.noneForAsset')}</AppText>}
          {instructions.length === 0 && canEdit && (
            <Button
              testID="new-asset-instruction"
              variant="tonal"
              icon="plus"
              label={t('instructions.list.new')}
              onPress={() => setIsCreating(true)}
            />
          )}
          {isCreating && <NewInstructionSheet asset={asset} onClose={() => setIsCreating(false)} />}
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
