import { isEditor } from '@nearhand/shared/core';
import type { KnowledgeState } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import type { Tone } from '../../theme';
import { Badge } from '../common/Badge';

const STATE_TONES: Record<KnowledgeState, Tone> = {
  processing: 'primary',
  review: 'warning',
  published: 'success',
  failed: 'error',
};

/** Renders nothing for technicians and experts, who see only published items. */
export function StateBadge({ state }: { state: KnowledgeState }): ReactNode {
  const { t } = useTranslation();
  if (!isEditor(useMember().role)) return null;
  return <Badge testID="knowledge-state" tone={STATE_TONES[state]} label={t(`knowledge.states.${state}`)} />;
}
