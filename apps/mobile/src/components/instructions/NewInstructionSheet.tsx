import type { Asset } from '@nearhand/shared/assets';
import { createInstruction, createStep, type InstructionDetails } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { generateId } from '../../services/ids';
import { invokeOperation } from '../../services/invoke-operation';
import { DetailsSheet, EMPTY_DETAILS } from './DetailsSheet';

interface NewInstructionSheetProps {
  /** Preselects the one asset that the instruction applies to. */
  asset?: Pick<Asset, 'id' | 'tag'>;
  onClose: () => void;
}

/** Asks for a name and scope, creates a draft with one empty step, and opens it in the editor. */
export function NewInstructionSheet({ asset, onClose }: NewInstructionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A retried request reuses the id, so it cannot create a duplicate.
  const [instructionId] = useState(generateId);

  async function createDraft(details: InstructionDetails): Promise<void> {
    await invokeOperation(createInstruction, {
      instructionId,
      details,
      steps: [createStep({ id: generateId() })],
      source: 'manual',
    });
    navigation.navigate('InstructionEditor', { instructionId });
  }

  return (
    <DetailsSheet
      title={t('instructions.list.new')}
      submitLabel={t('instructions.details.createDraft')}
      details={asset ? { ...EMPTY_DETAILS, assetId: asset.id, assetTag: asset.tag } : EMPTY_DETAILS}
      onSubmit={createDraft}
      onClose={onClose}
    />
  );
}
