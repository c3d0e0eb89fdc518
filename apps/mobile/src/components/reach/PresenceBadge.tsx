import type { PresenceState } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

const PRESENCE_TONES = { online: 'success', busy: 'warning', offline: 'neutral' } as const;

export function PresenceBadge({ presence }: { presence: PresenceState }): ReactNode {
  const { t } = useTranslation();
  return <Badge testID="presence" tone={PRESENCE_TONES[presence]} label={t(`reach.presence.${presence}`)} />;
}
