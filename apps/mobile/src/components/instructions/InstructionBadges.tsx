import { isEditor } from '@nearhand/shared/core';
import type { Instruction } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import { Badge } from '../common/Badge';

export function InstructionBadges({
  instruction: { state, draftVersion },
}: {
  instruction: Instruction;
}): ReactNode {
  const { t } = useTranslation();
  const canEdit = isEditor(useMember().role);
  return (
    <>
      {state === 'published' && <Badge tone="success" label={t('instructions.list.view.published')} />}
      {state === 'archived' && <Badge tone="warning" label={t('instructions.list.view.archived')} />}
      {canEdit && draftVersion !== null && (
        <Badge label={t('instructions.draftVersion', { version: draftVersion })} />
      )}
    </>
  );
}
