import type { Asset } from '@nearhand/shared/assets';
import type { Instruction } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetInstructions } from '../../hooks/instructions/useAssetInstructions';
import { useStartRun } from '../../hooks/instructions/useStartRun';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { InstructionRow } from './InstructionRow';

/** Starts the asset's only instruction, or opens a chooser if it has several. */
export function StartInstructionButton({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const instructions = useAssetInstructions(asset).data ?? [];
  const startRun = useStartRun();
  const isWide = useIsWideLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const onlyInstruction = instructions.length === 1 ? instructions[0] : undefined;

  function startInstruction(instruction: Instruction): void {
    setIsChoosing(false);
    void startRun.run(instruction, asset);
  }

  return (
    <>
      <Button
        large={!isWide}
        grow={!isWide}
        testID="start-instruction"
        icon="play"
        label={t('instructions.start')}
        disabled={instructions.length === 0}
        busy={startRun.busy}
        onPress={() => (onlyInstruction ? startInstruction(onlyInstruction) : setIsChoosing(true))}
      />
      <Sheet
        dialog
        visible={isChoosing}
        title={t('instructions.choose')}
        onClose={() => setIsChoosing(false)}
      >
        {instructions.map((instruction) => (
          <InstructionRow
            key={instruction.id}
            instruction={instruction}
            onPress={() => startInstruction(instruction)}
          />
        ))}
      </Sheet>
    </>
  );
}
