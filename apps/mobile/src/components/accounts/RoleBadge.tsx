import type { Role } from '@nearhand/shared/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Badge } from '../common/Badge';

const ROLE_TONES: Record<Role, Tone> = {
  technician: 'primary',
  expert: 'success',
  author: 'warning',
  admin: 'neutral',
};

export function RoleBadge({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={ROLE_TONES[role]} label={t(`common.roles.${role}`)} />;
}
